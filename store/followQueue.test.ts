import AsyncStorage from '@react-native-async-storage/async-storage';

import { appendChange, applyChanges, createFollowQueueStore } from './followQueue';

const createChange = (symbol, isRemoval) => ({ list: 'watchlist', item: { symbol }, isRemoval });

test('only the last change of a target stays queued', () => {
  const store = createFollowQueueStore(AsyncStorage);
  for (const change of [createChange('AAA', false), createChange('BBB', false), createChange('AAA', true)])
    appendChange(store, change);
  expect(store.getState().changes).toEqual([createChange('BBB', false), createChange('AAA', true)]);
});

test('queued changes are applied over the list from the server', () => {
  const changes = [createChange('AAA', true), createChange('BBB', false), createChange('CCC', false)];
  expect(applyChanges('watchlist', [{ symbol: 'AAA' }, { symbol: 'BBB' }], changes)).toEqual([
    { symbol: 'BBB' },
    { symbol: 'CCC' },
  ]);
});

test('queued progress keeps the fields of an earlier change', () => {
  const store = createFollowQueueStore(AsyncStorage);
  for (const fields of [{ done: true }, { positionSec: 12 }])
    appendChange(store, { list: 'progress', item: { contentId: 'clip', ...fields }, isRemoval: false });
  expect(store.getState().changes).toMatchObject([{ item: { done: true, positionSec: 12 } }]);
});

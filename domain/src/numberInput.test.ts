import { expect, test } from 'vitest';

import { parseNumberInput } from './numberInput';

test.each([
  ['1,250.50', 1250.5],
  [' 1,000 ', 1000],
  ['๑๒.๕', 12.5],
  ['0,50', 0.5],
  ['0,145', 0.145],
  ['1.250,50', 1250.5],
  ['1\u00A0250,50', 1250.5],
  ['１２', 12],
  ['.5', 0.5],
  ['12.', 12],
  ['−3', -3],
])('parses %j as %s', (text, expected) => {
  expect(parseNumberInput(text)?.toNumber()).toBe(expected);
});

test.each(['1.2.3', '', '  ', 'abc', '1,2,3', '1,0000', '.', ',', '-', '1e5', '1 2'])('rejects %j', (text) => {
  expect(parseNumberInput(text)).toBeNull();
});

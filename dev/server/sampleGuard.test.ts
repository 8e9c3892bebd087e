import { expect, test, vi } from 'vitest';

import { ensureSamples } from './sampleGuard';
import { createSecurities } from '../../server/test/marketRecords';
import { setUpServerPerTest } from '../../server/test/setUpTestServer';

const server = setUpServerPerTest();

test('an empty database is filled once', async () => {
  const loadSamples = vi.fn(() => server.putRecords('securities', createSecurities('SAMPLE')));
  await ensureSamples(server.pool, loadSamples);
  expect(await ensureSamples(server.pool, loadSamples)).toBe(true);
  expect(loadSamples).toHaveBeenCalledOnce();
});

test('a database with other data gets no samples', async () => {
  const loadSamples = vi.fn();
  await server.putRecords('securities', createSecurities('REAL'));
  expect(await ensureSamples(server.pool, loadSamples)).toBe(false);
  expect(loadSamples).not.toHaveBeenCalled();
});

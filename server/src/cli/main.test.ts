import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { createSecurities } from '../../test/marketRecords';
import { setUpTestServer } from '../../test/setUpTestServer';

const server = setUpTestServer();
let environment;

beforeAll(async () => {
  environment = {
    API_URL: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    OFFICE_KEY: server.config.OFFICE_KEY,
    INIT_CWD: await mkdtemp(path.join(tmpdir(), 'tonkla-')),
  };
  await server.putRecords('securities', createSecurities('AAA', 'BBB', 'CCC'));
});
afterAll(() => rm(environment.INIT_CWD, { recursive: true }));

function runOffice(commandArguments, overrides) {
  const nodeArguments = ['--import', 'tsx', path.join(import.meta.dirname, 'main.ts'), ...commandArguments];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env: { ...environment, ...overrides } }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function importContent(kind, content, ...options) {
  await writeFile(path.join(environment.INIT_CWD, 'input.csv'), content);
  return runOffice(['import', kind, 'input.csv', ...options]);
}

const importPrices = (rows, ...options) => importContent('prices', `symbol,date,close,volume\n${rows}`, ...options);
const getQuotes = async (symbol) => (await server.visitor.get(`/quotes?symbols=${symbol}`)).body;

test('an import prints what it took and skipped', async () => {
  const result = await importPrices('AAA,2026-08-07,50,100\nAAA-W1,2026-08-07,1,100');
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('input.csv: imported 1, skipped 1') });
  expect(await getQuotes('AAA')).toMatchObject([{ last: 50 }]);
});

test('a row that the server refuses is named by file and line, and nothing is written', async () => {
  const result = await importPrices('ZZZ,2026-08-07,1,1\n\nBBB,2026-08-07,50,100\nBBB,2026-12-31,50,100');
  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('input.csv: line 5: date: 2026-12-31 is in the future'),
  });
  expect(await getQuotes('BBB')).toEqual([]);
});

test("--withdraw takes a file's records back", async () => {
  await importPrices('CCC,2026-08-07,50,100');
  expect((await importPrices('CCC,2026-08-07,50,100', '--withdraw')).stdout).toContain('withdrew 1, skipped 0');
  expect(await getQuotes('CCC')).toEqual([]);
});

test('a command names what it could not find', async () => {
  expect(await runOffice(['withdraw', 'news', 'N9'])).toMatchObject({
    exitCode: 1,
    stderr: 'There is no record N9 in news\n',
  });
});

test('--dry-run writes nothing', async () => {
  expect((await importPrices('CCC,2026-08-07,50,100', '--dry-run')).stdout).toContain('would import 1');
  expect(await getQuotes('CCC')).toEqual([]);
});

test('imported euro rates give the dollar rate with its date', async () => {
  await importContent('fx', 'Date, USD, THB, \n06 February 2026, 1.1794, 37.269, \n');
  const { body } = await server.visitor.get('/fx?base=usd&quote=THB');
  expect(body).toEqual({ base: 'USD', quote: 'THB', rate: 31.6, date: '2026-02-06' });
});

test.each(['', 'incorrect'])('OFFICE_KEY=%j is reported by name', async (OFFICE_KEY) => {
  expect(await runOffice(['deletions'], { OFFICE_KEY })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('OFFICE_KEY'),
  });
});

test('a reply reaches the member', async () => {
  const member = await server.signIn();
  const { body } = await member.post('/me/support', { subject: 'Question', message: 'Text' });
  await runOffice(['reply', body.reference, 'Answer']);
  expect((await member.get('/me/support')).body).toMatchObject([{ reply: 'Answer' }]);
});

import { onTestFinished } from 'vitest';

import { TEST_SETTINGS } from './testServer';
import { startServerProcess } from '../../dev/server/serverProcess';

/** Identifies the connections of production processes in pg_stat_activity. */
export const APPLICATION_NAME = 'production_process';

/** Starts the production entry on the database and SMTP server of `server`, for the current test. */
export async function startProductionProcess({ config }) {
  const serverProcess = await startServerProcess(['--import', 'tsx', 'server/src/main.ts'], {
    ...TEST_SETTINGS,
    DATABASE_URL: config.DATABASE_URL,
    SMTP_URL: config.SMTP_URL,
    PGAPPNAME: APPLICATION_NAME,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));

  async function sendRequest(method, path, token, body) {
    const response = await fetch(serverProcess.url + path, {
      method,
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
  }
  return { ...serverProcess, sendRequest };
}

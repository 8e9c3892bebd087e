import pg from 'pg';

import type { ServerContext } from '../context';

const RECONNECT_DELAY_MS = 500;

export interface Listener {
  close(): Promise<void>;
}

/**
 * Calls `onNotification` for each NOTIFY on `channel`, and after each connection, because notifications sent while
 * disconnected are lost. Reconnects until it is closed.
 */
export function listenToChannel(
  { config, logger }: Pick<ServerContext, 'config' | 'logger'>,
  channel: string,
  onNotification: () => void,
): Listener {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    const newClient = new pg.Client({ connectionString: config.DATABASE_URL, keepAlive: true });
    client = newClient;
    newClient.on('notification', onNotification);
    newClient.on('error', (error) => logger.warn({ err: error, channel }, 'LISTEN connection lost'));
    newClient.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(connectClient, RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      onNotification();
    } catch {
      await newClient.end();
    }
  }

  void connectClient();
  return {
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}

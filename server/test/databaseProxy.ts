import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Forwards TCP to the server of `databaseUrl` for the current test, which can then cut the connections. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let isReachable = true;

  const proxy = createServer((socket) => {
    if (!isReachable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    setReachable(value) {
      isReachable = value;
      if (!isReachable) for (const socket of sockets) socket.destroy();
    },
  };
}

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

export interface LoopbackServer {
  url: string;
  stop(): Promise<void>;
}

/** Port 0 is any free port. */
export async function startLoopbackServer(handleRequest: RequestListener, port = 0): Promise<LoopbackServer> {
  const server = createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Serves the output of `npm run build:web`. */
export function serveWebBuild(): Promise<LoopbackServer> {
  return startLoopbackServer(
    sirv(path.join(import.meta.dirname, '../dist'), { single: true, ignores: false, maxAge: 3600 }),
  );
}

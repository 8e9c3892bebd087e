import type { ServerResponse } from 'node:http';
import path from 'node:path';

import type { PushSender } from '@tonkla/server/pushSender';
import sirv from 'sirv';

import { startLoopbackServer, type LoopbackServer } from './loopbackServer';

const PUSH_PATH_PREFIX = '/push/';

/** Starts the local push gateway, which streams to browsers as server-sent events. Other paths serve dev/media. */
export async function startGateway(port: number): Promise<LoopbackServer & PushSender> {
  const serveMedia = sirv(path.join(import.meta.dirname, '../media'), { maxAge: 3600 });
  const streamsByToken = new Map<string, ServerResponse>();

  const server = await startLoopbackServer((request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    if (!request.url?.startsWith(PUSH_PATH_PREFIX)) return serveMedia(request, response);

    const token = request.url.slice(PUSH_PATH_PREFIX.length);
    streamsByToken.set(token, response);
    response.on('close', () => streamsByToken.delete(token));
    response.writeHead(200, { 'content-type': 'text/event-stream', 'cache-control': 'no-store' }).flushHeaders();
  }, port);

  return {
    ...server,
    async send(token, message) {
      const stream = streamsByToken.get(token);
      if (!stream) throw new Error('No browser is connected with this push token');
      stream.write(`data: ${JSON.stringify(message)}\n\n`);
    },
  };
}

import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Security } from '@tonkla/domain/schemas/market';
import { WatchItemKeySchema, WatchItemSchema } from '@tonkla/domain/schemas/watchlist';
import { z } from 'zod';

import { addWatchItem, listWatchItems, removeWatchItem, type WatchItemRow } from './queries';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import { getRequestLanguage } from '../../http/request';
import { sendJsonText } from '../../http/serializer';
import type { Feature } from '../feature';
import type { MarketCache } from '../market/marketCache';

const jsonTailsBySecurity = new WeakMap<Security, string>();

/** Serializes a `WatchItem`. The fields after `sortOrder` are the same for every member, so their text is reused. */
function serializeWatchItem({ userId, symbol, addedAt, sortOrder }: WatchItemRow, security: Security): string {
  let jsonTail = jsonTailsBySecurity.get(security);
  if (!jsonTail) {
    jsonTail = JSON.stringify({ symbol, security }).slice(1);
    jsonTailsBySecurity.set(security, jsonTail);
  }
  // A UUID, an instant and an integer need no escaping.
  return `{"userId":"${userId}","addedAt":"${toBangkokIsoString(addedAt)}","sortOrder":${sortOrder},${jsonTail}`;
}

export function createWatchlistFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerMemberRoutes(member) {
      member.get(
        '/me/watchlist',
        { schema: { response: { 200: z.array(WatchItemSchema) } } },
        async (request, reply) => {
          const rows = await listWatchItems(context.db, request.userId);
          const { securities } = marketCache.getState().reference;
          const language = getRequestLanguage(request);
          const items = rows.flatMap((row) => {
            const security = securities.findSecurity(row.symbol, language);
            return security ? [serializeWatchItem(row, security)] : [];
          });
          sendJsonText(reply, `[${items.join()}]`);
        },
      );

      member.post(
        '/me/watchlist',
        { schema: { body: WatchItemKeySchema, response: { 200: WatchItemSchema } } },
        async (request, reply) => {
          const { securities } = marketCache.getState().reference;
          const security = securities.findSecurity(request.body.symbol, getRequestLanguage(request));
          if (!security) throw createNotFoundError();
          const row = await addWatchItem(context, request.userId, security.symbol);
          sendJsonText(reply, serializeWatchItem(row, security));
        },
      );

      member.delete('/me/watchlist', { schema: { querystring: WatchItemKeySchema } }, async (request, reply) => {
        await removeWatchItem(context.db, request.userId, request.query.symbol);
        return reply.code(204).send();
      });
    },
  };
}

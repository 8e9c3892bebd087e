import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Security } from '@tonkla/domain/schemas/market';
import { WatchItemKeySchema, WatchItemSchema, type WatchItem } from '@tonkla/domain/schemas/watchlist';
import { z } from 'zod';

import { addWatchItem, listWatchItems, removeWatchItem, type WatchItemRow } from './queries';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../http/apiError';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import type { MarketCache } from '../market/marketCache';

function toWatchItem({ userId, symbol, addedAt, sortOrder }: WatchItemRow, security: Security): WatchItem {
  return { userId, symbol, addedAt: toBangkokIsoString(addedAt), sortOrder, security };
}

export function createWatchlistFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerMemberRoutes(member) {
      member.get('/me/watchlist', { schema: { response: { 200: z.array(WatchItemSchema) } } }, async (request) => {
        const rows = await listWatchItems(context.db, request.userId);
        const { securities } = marketCache.getState().reference;
        const language = getRequestLanguage(request);
        return rows.flatMap((row) => {
          const security = securities.findSecurity(row.symbol, language);
          return security ? [toWatchItem(row, security)] : [];
        });
      });

      member.post(
        '/me/watchlist',
        { schema: { body: WatchItemKeySchema, response: { 200: WatchItemSchema } } },
        async (request) => {
          const { securities } = marketCache.getState().reference;
          const security = securities.findSecurity(request.body.symbol, getRequestLanguage(request));
          if (!security) throw createNotFoundError();
          return toWatchItem(await addWatchItem(context, request.userId, security.symbol), security);
        },
      );

      member.delete('/me/watchlist', { schema: { querystring: WatchItemKeySchema } }, async (request, reply) => {
        await removeWatchItem(context.db, request.userId, request.query.symbol);
        return reply.code(204).send();
      });
    },
  };
}

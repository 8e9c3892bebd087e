import { IdParamsSchema } from '@tonkla/domain/schemas/common';
import { PriceAlertRequestSchema, PriceAlertSchema } from '@tonkla/domain/schemas/priceAlerts';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Feature } from '../feature';
import { createPriceAlert, deletePriceAlert, listPriceAlerts } from './queries';
import type { MarketCache } from '../market/marketCache';

export function createPriceAlertsFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerMemberRoutes(member) {
      member.get('/me/price-alerts', { schema: { response: { 200: z.array(PriceAlertSchema) } } }, (request) =>
        listPriceAlerts(context.db, marketCache.getState(), request.userId),
      );
      member.post(
        '/me/price-alerts',
        { schema: { body: PriceAlertRequestSchema, response: { 200: PriceAlertSchema } } },
        (request) => createPriceAlert(context, marketCache.getState(), request.userId, request.body),
      );
      member.delete('/me/price-alerts/:id', { schema: { params: IdParamsSchema } }, async (request, reply) => {
        await deletePriceAlert(context.db, request.userId, request.params.id);
        return reply.code(204).send();
      });
    },
  };
}

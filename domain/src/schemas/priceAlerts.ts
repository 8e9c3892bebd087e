import { z } from 'zod';

import { InstantSchema, PriceSchema, SymbolSchema } from './common';

export const MAX_PRICE_ALERT_COUNT = 50;

export const ALERT_DIRECTIONS = ['above', 'below'] as const;
export type AlertDirection = (typeof ALERT_DIRECTIONS)[number];

export const PriceAlertRequestSchema = z.object({
  symbol: SymbolSchema,
  direction: z.enum(ALERT_DIRECTIONS),
  price: PriceSchema,
});
export type PriceAlertRequest = z.infer<typeof PriceAlertRequestSchema>;

export const PriceAlertSchema = PriceAlertRequestSchema.extend({
  id: z.string(),
  /** Adjusted for any split since the alert was set. */
  price: z.number(),
  createdAt: InstantSchema,
  triggeredAt: InstantSchema.nullable(),
});
export type PriceAlert = z.infer<typeof PriceAlertSchema>;

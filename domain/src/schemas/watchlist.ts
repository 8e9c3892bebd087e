import { z } from 'zod';

import { InstantSchema, SymbolSchema } from './common';
import { SecuritySchema } from './market';

export const MAX_WATCHLIST_SIZE = 100;

export const WatchItemKeySchema = z.object({ symbol: SymbolSchema });

export const WatchItemSchema = z.object({
  userId: z.string(),
  symbol: z.string(),
  addedAt: InstantSchema,
  sortOrder: z.int(),
  security: SecuritySchema,
});
export type WatchItem = z.infer<typeof WatchItemSchema>;

import { z } from 'zod';

import { CalendarDateSchema } from './common';

const CurrencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Expected a three-letter currency code');

export const CurrencyPairSchema = z.object({ base: CurrencySchema, quote: CurrencySchema });
export type CurrencyPair = z.infer<typeof CurrencyPairSchema>;

/** One unit of `base` buys `rate` units of `quote`. */
export const FxRateSchema = CurrencyPairSchema.extend({ rate: z.number(), date: CalendarDateSchema });
export type FxRate = z.infer<typeof FxRateSchema>;

export const FxRateRecordSchema = FxRateSchema.extend({ rate: z.number().min(1e-9).max(1e9) });

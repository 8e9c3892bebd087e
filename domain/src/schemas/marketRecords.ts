import { z } from 'zod';

import { isIndexSymbol } from '../securities';
import {
  AmountSchema,
  CalendarDateSchema,
  createLocalizedTextSchema,
  createOptionalSchema,
  createTextSchema,
  InstantSchema,
  PriceSchema,
  SymbolSchema,
} from './common';
import { MARKETS, SECURITY_TYPES, TRADING_SIGNS } from './market';

/** An omitted field keeps its stored value, which is how the Thai and English company lists merge. */
export const SecurityRecordSchema = z.object({
  symbol: SymbolSchema.refine((symbol) => !isIndexSymbol(symbol), 'SET and MAI are reserved for the indices'),
  nameTh: createOptionalSchema(createTextSchema(300)),
  nameEn: createOptionalSchema(createTextSchema(300)),
  market: z.enum(MARKETS).nullish(),
  sector: createLocalizedTextSchema(200).nullish(),
  type: z.enum(SECURITY_TYPES).nullish(),
  signs: z.array(z.enum(TRADING_SIGNS)).max(TRADING_SIGNS.length).nullish(),
  delisted: z.boolean().nullish(),
});
export type SecurityRecord = z.infer<typeof SecurityRecordSchema>;

const MAX_PRICE_FIGURE = 1e7;

const TradingFiguresSchema = z
  .object({
    symbol: SymbolSchema,
    high: z.number().nonnegative().max(MAX_PRICE_FIGURE).nullish(),
    low: z.number().nonnegative().max(MAX_PRICE_FIGURE).nullish(),
    volume: z.int().nonnegative(),
    value: AmountSchema.nullish(),
  })
  .refine(({ high, low }) => !high || !low || low <= high, { path: ['low'], error: 'Must not exceed high' });

export const PriceBarRecordSchema = TradingFiguresSchema.safeExtend({ date: CalendarDateSchema, close: PriceSchema });
export type PriceBarRecord = z.infer<typeof PriceBarRecordSchema>;

export const QuoteRecordSchema = TradingFiguresSchema.safeExtend({
  last: PriceSchema,
  change: z.number().min(-MAX_PRICE_FIGURE).max(MAX_PRICE_FIGURE).nullish(),
  asOf: InstantSchema,
});
export type QuoteRecord = z.infer<typeof QuoteRecordSchema>;

export const HolidayRecordSchema = z.object({
  date: CalendarDateSchema,
  description: createLocalizedTextSchema(300).nullish(),
});
export type HolidayRecord = z.infer<typeof HolidayRecordSchema>;

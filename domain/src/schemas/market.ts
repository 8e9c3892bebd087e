import { z } from 'zod';

import { CalendarDateSchema, InstantSchema, PageQuerySchema, SymbolListParamSchema, SymbolSchema } from './common';

export const MARKETS = ['main', 'alt'] as const;
export type Market = (typeof MARKETS)[number];

export const INDEX_SYMBOLS: Record<Market, string> = { main: 'SET', alt: 'MAI' };

export const SECURITY_TYPES = ['stock', 'bond', 'debenture', 'fund'] as const;

export const TRADING_SIGNS = ['H', 'SP', 'NP', 'NC', 'CB', 'CS', 'CF', 'CC'] as const;
export type TradingSign = (typeof TRADING_SIGNS)[number];

export const RANK_CATEGORIES = ['value', 'volume', 'gainer', 'loser'] as const;
export type RankCategory = (typeof RANK_CATEGORIES)[number];

export const HISTORY_RANGES = ['1D', '1M', '1Y'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

export const SecuritySchema = z.object({
  symbol: z.string(),
  /** Each name falls back to the other if the back office supplied only one. */
  nameTh: z.string(),
  nameEn: z.string(),
  market: z.enum(MARKETS),
  /** The sector's name in the request's language; empty if unknown. */
  sector: z.string(),
  type: z.enum(SECURITY_TYPES),
  signs: z.array(z.enum(TRADING_SIGNS)),
  delisted: z.boolean(),
});
export type Security = z.infer<typeof SecuritySchema>;

/** `id` is the same in every language. */
export const SectorSchema = z.object({ id: z.string(), name: z.string() });
export type Sector = z.infer<typeof SectorSchema>;

export const QuoteSchema = z.object({
  symbol: z.string(),
  last: z.number(),
  change: z.number().nullable(),
  /** Rounded to two decimal places. */
  changePct: z.number().nullable(),
  volume: z.number(),
  value: z.number(),
  /** True if the source had no traded value, so `value` is close × volume. */
  valueEstimated: z.boolean(),
  high: z.number().nullable(),
  low: z.number().nullable(),
  /** Repeats the security's signs, so that a poll reveals a halt. */
  signs: SecuritySchema.shape.signs,
  asOf: InstantSchema,
});
export type Quote = z.infer<typeof QuoteSchema>;

export const MarketStatSchema = QuoteSchema.omit({ symbol: true, last: true, signs: true }).extend({
  indexName: z.string(),
  /** `level` and `asOf` are null until the market has prices. */
  level: z.number().nullable(),
  asOf: InstantSchema.nullable(),
  /** The day that the volume, value and counts describe. */
  tradingDate: CalendarDateSchema.nullable(),
  advances: z.int(),
  declines: z.int(),
  unchanged: z.int(),
});
export type MarketStat = z.infer<typeof MarketStatSchema>;

export const TopRankSchema = z.object({
  ...SecuritySchema.pick({ nameTh: true, nameEn: true }).shape,
  ...QuoteSchema.shape,
  category: z.enum(RANK_CATEGORIES),
  rank: z.int(),
  metric: z.number(),
});
export type TopRank = z.infer<typeof TopRankSchema>;

export const PricePointSchema = z.object({ at: InstantSchema, close: z.number(), volume: z.number() });
export type PricePoint = z.infer<typeof PricePointSchema>;

export const MarketStatusSchema = z.object({
  open: z.boolean(),
  /** `holiday` is any day without a session, weekends included. */
  phase: z.enum(['beforeOpen', 'open', 'intermission', 'closed', 'holiday']),
  nextChangeAt: InstantSchema.nullable(),
});
export type MarketStatus = z.infer<typeof MarketStatusSchema>;
export type MarketPhase = MarketStatus['phase'];

const TimeOfDaySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Expected a time from 00:00 to 24:00');

export const TradingSessionSchema = z
  .object({
    /** 1 is Monday and 7 is Sunday. */
    weekday: z.int().min(1).max(7),
    opensAt: TimeOfDaySchema,
    closesAt: TimeOfDaySchema,
  })
  .refine(({ opensAt, closesAt }) => opensAt < closesAt, { path: ['closesAt'], error: 'Must be after opensAt' });
export type TradingSession = z.infer<typeof TradingSessionSchema>;

export const TradingScheduleSchema = z.object({
  sessions: z.array(TradingSessionSchema),
  holidays: z.array(z.object({ date: CalendarDateSchema, description: z.string() })),
});
export type TradingSchedule = z.infer<typeof TradingScheduleSchema>;

export const SymbolParamsSchema = z.object({ symbol: SymbolSchema });
export const QuotesQuerySchema = z.object({ symbols: SymbolListParamSchema });
export const MarketQuerySchema = z.object({ market: z.enum(MARKETS).default('main') });
export const TopRanksQuerySchema = MarketQuerySchema.extend({ category: z.enum(RANK_CATEGORIES) });
export const HistoryQuerySchema = z.object({ symbol: SymbolSchema, range: z.enum(HISTORY_RANGES) });
export const SecuritiesQuerySchema = PageQuerySchema.extend({
  q: z.string().max(200).optional(),
  /** A sector's id, or its name in either language. */
  sector: z.string().max(200).optional(),
});

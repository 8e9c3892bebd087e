import { z } from 'zod';

import {
  AmountSchema,
  createLocalizedTextSchema,
  createTextSchema,
  InstantSchema,
  RecordIdSchema,
  SymbolSchema,
} from './common';

export const ASSET_CLASSES = ['equity', 'bond', 'debenture', 'taxFund'] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

const HoldingSchema = z.object({
  /** Unique within a member's `source`. */
  id: z.string(),
  userId: z.string(),
  symbol: z.string(),
  name: z.string(),
  assetClass: z.enum(ASSET_CLASSES),
  units: z.number(),
  marketValue: z.number(),
  source: z.string(),
  asOf: InstantSchema,
  /** Whether `symbol` is one of the exchange's securities. */
  isListed: z.boolean(),
});
export type Holding = z.infer<typeof HoldingSchema>;

export const PortfolioSchema = z.object({
  total: z.number(),
  asOf: InstantSchema.nullable(),
  holdings: z.array(HoldingSchema),
});
export type Portfolio = z.infer<typeof PortfolioSchema>;

export const WealthConsentUpdateSchema = z.object({ granted: z.boolean() });

export const WealthConsentSchema = z.object({
  granted: z.boolean(),
  grantedAt: InstantSchema.nullable(),
  revokedAt: InstantSchema.nullable(),
});
export type WealthConsent = z.infer<typeof WealthConsentSchema>;

export const HoldingRecordSchema = z.object({
  id: RecordIdSchema.nullish(),
  memberId: RecordIdSchema,
  symbol: SymbolSchema,
  name: createLocalizedTextSchema(300).nullish(),
  assetClass: z.enum(ASSET_CLASSES),
  units: z.number().nonnegative().max(1e13),
  marketValue: AmountSchema,
  source: createTextSchema(100),
  asOf: InstantSchema,
});
export type HoldingRecord = z.infer<typeof HoldingRecordSchema>;

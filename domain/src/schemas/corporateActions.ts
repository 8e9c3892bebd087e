import { z } from 'zod';

import { CalendarDateSchema, createTextSchema, RecordIdSchema, SymbolListParamSchema, SymbolSchema } from './common';

export const CORPORATE_ACTION_TYPES = ['XD', 'XR', 'XM', 'other'] as const;
export type CorporateActionType = (typeof CORPORATE_ACTION_TYPES)[number];

/** The exchange's marks that fall under the type `other`. */
export const OtherMarkSchema = z.enum(['XW', 'XN']);

export const CorporateActionSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  type: z.enum(CORPORATE_ACTION_TYPES),
  mark: OtherMarkSchema.nullable(),
  exDate: CalendarDateSchema,
  paymentDate: CalendarDateSchema.nullable(),
  amountPerShare: z.number().nullable(),
  ratio: z.string().nullable(),
  splitFactor: z.number().nullable(),
});
export type CorporateAction = z.infer<typeof CorporateActionSchema>;

export const CalendarQuerySchema = z
  .object({
    from: CalendarDateSchema,
    to: CalendarDateSchema,
    symbols: SymbolListParamSchema.optional(),
    splitsOnly: z.stringbool().optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Must not be before from' });
export type CalendarQuery = z.infer<typeof CalendarQuerySchema>;

export const CorporateActionRecordSchema = z
  .object({
    id: RecordIdSchema.nullish(),
    symbol: SymbolSchema,
    type: z.enum(CORPORATE_ACTION_TYPES),
    mark: OtherMarkSchema.nullish(),
    exDate: CalendarDateSchema,
    paymentDate: CalendarDateSchema.nullish(),
    amountPerShare: z.number().nonnegative().max(1e6).nullish(),
    ratio: createTextSchema(100).nullish(),
    splitFactor: z.number().min(1e-6).max(1e6).nullish(),
  })
  .refine(({ exDate, paymentDate }) => !paymentDate || exDate <= paymentDate, {
    path: ['paymentDate'],
    error: 'The payment date is before the ex-date',
  })
  .refine(({ type, splitFactor, mark }) => type === 'other' || !(splitFactor || mark), {
    path: ['type'],
    error: 'Must be "other" for an action with a splitFactor or mark',
  });
export type CorporateActionRecord = z.infer<typeof CorporateActionRecordSchema>;

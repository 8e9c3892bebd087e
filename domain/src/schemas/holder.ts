import Big from 'big.js';
import { z } from 'zod';

import { AmountSchema, CalendarDateSchema, createTextSchema, RecordIdSchema, SymbolSchema } from './common';

const PaymentTypeSchema = z.enum(['dividend', 'interest']);

export const HolderRegistrationSchema = z.object({
  id: z.string(),
  symbol: z.string(),
  name: z.string(),
  units: z.number(),
  holderNumber: z.string().nullable(),
  registeredOn: CalendarDateSchema.nullable(),
});
export type HolderRegistration = z.infer<typeof HolderRegistrationSchema>;

export const BenefitPaymentSchema = z.object({
  /** Unique within a member's `source`. */
  id: z.string(),
  userId: z.string(),
  source: z.string(),
  symbol: z.string(),
  type: PaymentTypeSchema,
  payDate: CalendarDateSchema,
  gross: z.number(),
  taxWithheld: z.number(),
  net: z.number(),
  /** The percentage that the company paid on the profit: 0 if exempt, null if unknown. */
  corporateTaxRate: z.number().nullable(),
});
export type BenefitPayment = z.infer<typeof BenefitPaymentSchema>;

export const IncomeEntrySchema = BenefitPaymentSchema.pick({
  id: true,
  symbol: true,
  type: true,
  gross: true,
  taxWithheld: true,
  net: true,
}).extend({
  /** `estimate` and `overdue` are announced dividends without a payment, before and after it was due. */
  status: z.enum(['paid', 'estimate', 'overdue']),
  /** The payment date, or the ex-date while no payment date is announced. */
  date: CalendarDateSchema,
  payDate: CalendarDateSchema.nullable(),
  lastDayToBuy: CalendarDateSchema.nullable(),
  /** The factors of `gross`. Null for a payment. */
  basis: z.object({ units: z.number(), amountPerShare: z.number() }).nullable(),
});
export type IncomeEntry = z.infer<typeof IncomeEntrySchema>;
export type IncomeStatus = IncomeEntry['status'];

const HolderRecordSchema = z.object({ id: RecordIdSchema.nullish(), memberId: RecordIdSchema, symbol: SymbolSchema });

export const HolderRegistrationRecordSchema = HolderRecordSchema.extend({
  /** 0 ends the registration. */
  units: z.number().nonnegative().max(1e13),
  holderNumber: createTextSchema(100).nullish(),
  registeredOn: CalendarDateSchema.nullish(),
});
export type HolderRegistrationRecord = z.infer<typeof HolderRegistrationRecordSchema>;

export const PaymentRecordSchema = HolderRecordSchema.extend({
  source: createTextSchema(100).nullish(),
  type: PaymentTypeSchema,
  payDate: CalendarDateSchema,
  gross: AmountSchema,
  taxWithheld: AmountSchema,
  net: AmountSchema.nullish(),
  corporateTaxRate: z
    .number()
    .refine((rate) => rate === 0 || (rate >= 1 && rate < 100), 'Expected 0 or a percentage such as 20, not a fraction')
    .nullish(),
})
  .refine(({ gross, taxWithheld }) => taxWithheld <= gross, { path: ['taxWithheld'], error: 'Must not exceed gross' })
  .refine(
    ({ gross, taxWithheld, net }) =>
      typeof net !== 'number' || new Big(gross).minus(taxWithheld).minus(net).abs().lt(0.005),
    { path: ['net'], error: 'Must equal gross minus taxWithheld' },
  );
export type PaymentRecord = z.infer<typeof PaymentRecordSchema>;

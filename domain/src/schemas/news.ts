import { z } from 'zod';

import {
  createLocalizedTextSchema,
  createOptionalSchema,
  InstantSchema,
  MAX_SYMBOLS_PER_REQUEST,
  PageQuerySchema,
  RecordIdSchema,
  SymbolListParamSchema,
  SymbolSchema,
} from './common';

const NewsKindSchema = z.enum(['news', 'alert']);
export type NewsKind = z.infer<typeof NewsKindSchema>;

const SeveritySchema = z.enum(['info', 'warning', 'halt']);
export type Severity = z.infer<typeof SeveritySchema>;

export const NewsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  symbols: z.array(z.string()),
  publishedAt: InstantSchema,
  kind: NewsKindSchema,
  severity: SeveritySchema,
  /** An alert without an end applies until further notice. */
  endsAt: InstantSchema.nullable(),
});
export type NewsItem = z.infer<typeof NewsItemSchema>;

export const NewsQuerySchema = PageQuerySchema.extend({
  kind: NewsKindSchema.optional(),
  symbols: SymbolListParamSchema.optional(),
  /** Keeps only the halts and warnings that have not ended. */
  current: z.stringbool().optional(),
});
export type NewsQuery = z.infer<typeof NewsQuerySchema>;

export const NewsRecordSchema = z.object({
  id: RecordIdSchema,
  title: createLocalizedTextSchema(500),
  body: createOptionalSchema(createLocalizedTextSchema(50_000)),
  symbols: z.array(SymbolSchema).max(MAX_SYMBOLS_PER_REQUEST).default([]),
  publishedAt: InstantSchema,
  kind: NewsKindSchema.default('news'),
  severity: SeveritySchema.default('info'),
  endsAt: InstantSchema.nullish(),
});
export type NewsRecord = z.infer<typeof NewsRecordSchema>;

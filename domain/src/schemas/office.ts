import { z } from 'zod';

import { ErrorResponseSchema, InstantSchema, PageQuerySchema, RecordIdSchema } from './common';

export const MAX_OFFICE_RECORD_COUNT = 200_000;

export const OfficeWriteQuerySchema = z.object({ dryRun: z.stringbool().default(false) });

export const OfficeWriteResultSchema = z.object({
  acceptedCount: z.int(),
  skippedCount: z.int(),
  /** Why records were skipped, and anything else that the operator should know. */
  warnings: z.array(z.string()),
});
export type OfficeWriteResult = z.infer<typeof OfficeWriteResultSchema>;

/** `index` is the record's zero-based position in the request body. */
const RecordIssueSchema = z.object({ index: z.int(), message: z.string() });
export type RecordIssue = z.infer<typeof RecordIssueSchema>;

export const OfficeErrorResponseSchema = ErrorResponseSchema.extend({ issues: z.array(RecordIssueSchema).optional() });

export const AuditQuerySchema = PageQuerySchema.pick({ limit: true }).extend({ kind: RecordIdSchema.optional() });

export const AuditEntrySchema = z.object({
  writtenAt: InstantSchema,
  kind: z.string(),
  operation: z.string(),
  recordCount: z.int(),
});

import { IdParamsSchema } from '@tonkla/domain/schemas/common';
import {
  MAX_OFFICE_RECORD_COUNT,
  OfficeWriteQuerySchema,
  OfficeWriteResultSchema,
  type OfficeWriteResult,
  type RecordIssue,
} from '@tonkla/domain/schemas/office';
import type { FastifySchemaValidationError } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createNotFoundError } from '../../http/apiError';
import type { RouteScope } from '../feature';
import { executeOfficeWrite } from './officeWrite';
import { assertRecordsValid, type Indexed } from './recordErrors';

const MAX_OFFICE_BODY_BYTES = 100 * 1024 * 1024;

export type WriteOutcome = Pick<OfficeWriteResult, 'skippedCount' | 'warnings'>;

/** The records that remain after some were skipped, with the outcome that reports the skipped ones. */
export interface FilteredRecords<OfficeRecord> {
  records: OfficeRecord[];
  outcome: WriteOutcome;
}

interface OfficeKind<OfficeRecord> {
  kind: string;
  recordSchema: z.ZodType<OfficeRecord>;
  /** Must be idempotent. Throwing rolls back the whole request. */
  write(transaction: Database, records: Indexed<OfficeRecord>[]): Promise<Partial<WriteOutcome> | void>;
  /** Resolves to false if no record has `id`. */
  withdrawById?(transaction: Database, id: string): Promise<boolean>;
  /** Deletes those of `records` that are stored unchanged, and resolves to their number. */
  withdrawRecords?(transaction: Database, records: Indexed<OfficeRecord>[]): Promise<number>;
  /** Runs between the commit and the response. */
  afterCommit?(): Promise<void>;
}

/** Keeps the validation errors whose path has the form `/<index>/<field>`. */
function toRecordIssues(validationErrors: FastifySchemaValidationError[]): RecordIssue[] {
  return validationErrors.flatMap(({ instancePath, message }) => {
    const [, index = '', ...fieldPath] = instancePath.split('/');
    if (!/^\d+$/.test(index)) return [];
    return [{ index: Number(index), message: `${fieldPath.join('.') || 'record'}: ${message}` }];
  });
}

/** Registers `PUT /office/<kind>` and, as far as the kind supports them, `DELETE /office/<kind>` and its `/:id`. */
export function registerOfficeKind<OfficeRecord extends object>(
  office: RouteScope,
  context: ServerContext,
  { kind, recordSchema, write, withdrawById, withdrawRecords, afterCommit }: OfficeKind<OfficeRecord>,
): void {
  function registerRecordsRoute(method: 'PUT' | 'DELETE', operation: string, applyRecords: typeof write): void {
    office.route({
      method,
      url: `/${kind}`,
      schema: {
        querystring: OfficeWriteQuerySchema,
        body: z.array(recordSchema).max(MAX_OFFICE_RECORD_COUNT),
        response: { 200: OfficeWriteResultSchema },
      },
      bodyLimit: MAX_OFFICE_BODY_BYTES,
      attachValidation: true,
      async handler(request) {
        if (request.validationError) {
          assertRecordsValid(toRecordIssues(request.validationError.validation));
          throw request.validationError;
        }
        const records = request.body.map((record, index) => ({ ...record, index }));
        const outcome = await executeOfficeWrite(
          context,
          { kind, operation, recordCount: records.length, dryRun: request.query.dryRun },
          (transaction) => applyRecords(transaction, records),
        );
        await afterCommit?.();
        const { skippedCount = 0, warnings = [] } = outcome ?? {};
        return { acceptedCount: records.length - skippedCount, skippedCount, warnings };
      },
    });
  }

  registerRecordsRoute('PUT', 'put', write);
  if (withdrawRecords) {
    registerRecordsRoute('DELETE', 'withdraw', async (transaction, records) => {
      const skippedCount = records.length - (await withdrawRecords(transaction, records));
      return {
        skippedCount,
        warnings:
          skippedCount > 0 ? [`Records that are not stored, or have been corrected since: ${skippedCount}`] : [],
      };
    });
  }

  if (!withdrawById) return;
  office.delete(`/${kind}/:id`, { schema: { params: IdParamsSchema } }, async (request, reply) => {
    await executeOfficeWrite(context, { kind, operation: 'withdraw', recordCount: 1 }, async (transaction) => {
      if (!(await withdrawById(transaction, request.params.id))) throw createNotFoundError();
    });
    await afterCommit?.();
    return reply.code(204).send();
  });
}

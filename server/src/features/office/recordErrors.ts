import type { RecordIssue } from '@tonkla/domain/schemas/office';

import { ApiError } from '../../http/apiError';

const MAX_REPORTED_ISSUE_COUNT = 1000;
const MAX_SUMMARIZED_ISSUE_COUNT = 3;

/** A record with its zero-based position in the request, which error reports need after filtering. */
export type Indexed<OfficeRecord> = OfficeRecord & { index: number };

function assertNoIssues(statusCode: number, code: string, issues: RecordIssue[]): void {
  if (issues.length === 0) return;
  const summary = issues
    .slice(0, MAX_SUMMARIZED_ISSUE_COUNT)
    .map(({ index, message }) => `[${index}] ${message}`)
    .join('; ');
  const translations = { th: `ไม่ได้บันทึกรายการใด ${summary}`, en: `Nothing was written. ${summary}` };
  throw new ApiError(statusCode, code, translations, { issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT) });
}

/** Refuses the request with a 422 if `issues` is not empty. */
export function assertRecordsValid(issues: RecordIssue[]): void {
  assertNoIssues(422, 'invalid_records', issues);
}

/** Refuses the request with a 409 if `issues`, which are conflicts with stored data, is not empty. */
export function assertNoRecordConflicts(issues: RecordIssue[]): void {
  assertNoIssues(409, 'conflicting_records', issues);
}

/** Drops exact repeats, and refuses records that share a key but differ. `keyName` names the key in the message. */
export function deduplicateRecords<OfficeRecord>(
  records: Indexed<OfficeRecord>[],
  keyName: string,
  getKey: (record: OfficeRecord) => string,
): Indexed<OfficeRecord>[] {
  const recordsByKey = new Map<string, Indexed<OfficeRecord>>();
  const issues: RecordIssue[] = [];
  for (const record of records) {
    const key = getKey(record);
    const earlierRecord = recordsByKey.get(key);
    if (!earlierRecord) {
      recordsByKey.set(key, record);
    } else if (JSON.stringify({ ...record, index: earlierRecord.index }) !== JSON.stringify(earlierRecord)) {
      issues.push({
        index: record.index,
        message: `An earlier record has the same ${keyName} (${key}) but other values`,
      });
    }
  }
  assertRecordsValid(issues);
  return [...recordsByKey.values()];
}

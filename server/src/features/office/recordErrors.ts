import { getBangkokDate, type CalendarDate } from '@tonkla/domain/bangkokTime';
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

export function deduplicateById<OfficeRecord extends { id: string }>(
  records: Indexed<OfficeRecord>[],
): Indexed<OfficeRecord>[] {
  return deduplicateRecords(records, 'id', (record) => record.id);
}

/**
 * Refuses records that share an id within the scope that `getScope` returns, even if they are identical: two equal
 * amounts may both be real, and dropping one would understate a member's total.
 */
export function assertUniqueRecords<OfficeRecord extends { id: string }>(
  records: Indexed<OfficeRecord>[],
  getScope: (record: OfficeRecord) => string[] = () => [],
): void {
  const seenKeys = new Set<string>();
  const issues: RecordIssue[] = [];
  for (const record of records) {
    const key = JSON.stringify([...getScope(record), record.id]);
    if (seenKeys.has(key)) {
      issues.push({
        index: record.index,
        message: `Duplicate of ${record.id}; merge the rows or give each its own id`,
      });
    }
    seenKeys.add(key);
  }
  assertRecordsValid(issues);
}

export function assertNoFutureDates(records: Indexed<{ date: CalendarDate }>[], now: Date): void {
  const today = getBangkokDate(now);
  assertRecordsValid(
    records
      .filter((record) => record.date > today)
      .map(({ index, date }) => ({ index, message: `date: ${date} is in the future` })),
  );
}

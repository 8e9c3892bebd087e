import { CalendarDateSchema } from '@tonkla/domain/schemas/common';
import type { TradingSession } from '@tonkla/domain/schemas/market';
import type { HolidayRecord } from '@tonkla/domain/schemas/marketRecords';

import { beginMarketRevision } from './revisions';
import type { Database } from '../../db/connection';
import { deleteRows, upsertRows } from '../../db/recordset';
import { createInvalidInputError } from '../../http/apiError';
import { assertRecordsValid, deduplicateRecords, type Indexed } from '../office/recordErrors';

export async function writeHolidays(transaction: Database, records: Indexed<HolidayRecord>[]): Promise<void> {
  const holidays = deduplicateRecords(records, 'date', (holiday) => holiday.date);
  await beginMarketRevision(transaction, 'all');
  await upsertRows(transaction, 'holidays', holidays, { key: { date: 'date' }, values: { description: 'jsonb' } });
}

export async function withdrawHolidays(transaction: Database, records: Pick<HolidayRecord, 'date'>[]): Promise<number> {
  await beginMarketRevision(transaction, 'all');
  return deleteRows(transaction, 'holidays', records, { key: { date: 'date' }, values: {} });
}

export async function withdrawHolidayByDate(transaction: Database, date: string): Promise<boolean> {
  if (!CalendarDateSchema.safeParse(date).success) throw createInvalidInputError('id: Expected a date as YYYY-MM-DD');
  return (await withdrawHolidays(transaction, [{ date }])) > 0;
}

/** Replaces the whole weekly schedule. An empty list restores the default hours. */
export async function writeTradingSessions(transaction: Database, records: Indexed<TradingSession>[]): Promise<void> {
  const sessions = records.toSorted(
    (left, right) => left.weekday - right.weekday || left.opensAt.localeCompare(right.opensAt),
  );
  assertRecordsValid(
    sessions.flatMap(({ index, weekday, opensAt }, sortedIndex) => {
      const previous = sessions[sortedIndex - 1];
      const isOverlapping = previous?.weekday === weekday && opensAt < previous.closesAt;
      return isOverlapping
        ? [{ index, message: `opensAt: Overlaps the session that closes at ${previous.closesAt}` }]
        : [];
    }),
  );

  await beginMarketRevision(transaction, 'all');
  await transaction.deleteFrom('tradingSessions').execute();
  await upsertRows(transaction, 'tradingSessions', sessions, {
    key: { weekday: 'integer', opensAt: 'text' },
    values: { closesAt: 'text' },
  });
}

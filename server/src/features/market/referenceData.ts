import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import type { Market } from '@tonkla/domain/schemas/market';
import type { Split } from '@tonkla/domain/splits';
import { sql } from 'kysely';

import {
  findTradingDate,
  loadSplitsBySymbol,
  loadSymbolCountsByDate,
  loadTradingCalendar,
  type StoredCalendar,
} from './queries';
import { SecurityIndex } from './securityIndex';
import type { Database } from '../../db/connection';

/** The market data that live quotes do not change within a day. */
export interface ReferenceData {
  securities: SecurityIndex;
  calendar: StoredCalendar;
  splitsBySymbol: Map<string, Split[]>;
  symbolCountsByDate: Map<CalendarDate, number>;
  /** The day that each market's rankings and counts describe. */
  tradingDates: Record<Market, CalendarDate | null>;
}

export async function loadReferenceData(db: Database): Promise<ReferenceData> {
  const securityRows = await db
    .selectFrom('securities')
    .selectAll()
    .orderBy(sql`symbol COLLATE "C"`)
    .execute();
  return {
    securities: new SecurityIndex(securityRows),
    calendar: await loadTradingCalendar(db),
    splitsBySymbol: await loadSplitsBySymbol(db),
    symbolCountsByDate: await loadSymbolCountsByDate(db),
    tradingDates: { main: await findTradingDate(db, 'main'), alt: await findTradingDate(db, 'alt') },
  };
}

import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import type { Market } from '@tonkla/domain/schemas/market';
import type { Split } from '@tonkla/domain/splits';
import { DEFAULT_TRADING_SESSIONS, type TradingCalendar } from '@tonkla/domain/tradingCalendar';
import { sql, type Selectable } from 'kysely';

import type { Database } from '../../db/connection';
import type { DailyPrices, Holidays } from '../../db/schema';

export interface StoredCalendar extends TradingCalendar {
  holidays: Selectable<Holidays>[];
}

export interface PriceRow extends Selectable<DailyPrices> {
  revision: string;
  /** The symbol's preceding row. Null for a live quote, which brings its own change. */
  priorClose: string | null;
  priorDate: CalendarDate | null;
}

export async function loadTradingCalendar(db: Database): Promise<StoredCalendar> {
  const sessions = await db.selectFrom('tradingSessions').selectAll().orderBy('weekday').orderBy('opensAt').execute();
  const holidays = await db.selectFrom('holidays').selectAll().orderBy('date').execute();
  return { sessions: sessions.length > 0 ? sessions : DEFAULT_TRADING_SESSIONS, holidays };
}

export async function loadSymbolCountsByDate(db: Database): Promise<Map<CalendarDate, number>> {
  const rows = await db.selectFrom('priceDates').selectAll().execute();
  return new Map(rows.map((row) => [row.date, row.symbolCount]));
}

export async function loadSplitsBySymbol(db: Database, symbols?: string[]): Promise<Map<string, Split[]>> {
  const rows = await db
    .selectFrom('corporateActions')
    .select(['symbol', 'exDate', 'splitFactor'])
    .where('splitFactor', 'is not', null)
    .$if(symbols !== undefined, (query) => query.where('symbol', '=', sql<string>`ANY(${symbols})`))
    .execute();
  const splitsBySymbol = new Map<string, Split[]>();
  for (const { symbol, exDate, splitFactor } of rows) {
    splitsBySymbol.set(symbol, [...(splitsBySymbol.get(symbol) ?? []), { exDate, splitFactor: Number(splitFactor) }]);
  }
  return splitsBySymbol;
}

/** Finds the market's latest day: the last with live trades, or with bars for half of its shares and funds. */
export async function findTradingDate(db: Database, market: Market): Promise<CalendarDate | null> {
  const { rows } = await sql<{ date: CalendarDate }>`
    WITH listed AS (
      SELECT symbol FROM securities WHERE market = ${market} AND type IN ('stock', 'fund') AND NOT delisted
    )
    SELECT date FROM (
      -- Rules out sparse days without reading their rows.
      SELECT date FROM price_dates
      WHERE 2 * symbol_count >= (SELECT count(*) FROM listed)
        OR (SELECT true FROM daily_prices WHERE is_live AND daily_prices.date = price_dates.date LIMIT 1)
      ORDER BY date DESC OFFSET 0
    ) candidate
    WHERE EXISTS (SELECT FROM listed) AND (
      SELECT bool_or(is_live AND volume > 0)
        OR 2 * count(*) FILTER (WHERE NOT is_live) >= (SELECT greatest(count(*), 1) FROM listed)
      FROM daily_prices JOIN listed USING (symbol) WHERE daily_prices.date = candidate.date
    )
    ORDER BY date DESC LIMIT 1`.execute(db);
  return rows[0]?.date ?? null;
}

/** Loads, for each symbol changed after `sinceRevision`, its rows on `tradingDates` and then its latest row. */
export async function loadPriceRows(
  db: Database,
  sinceRevision: number,
  tradingDates: (CalendarDate | null)[],
): Promise<PriceRow[]> {
  const { rows } = await sql<PriceRow>`
    SELECT price.*, changed.revision, prior.close AS prior_close, prior.date AS prior_date
    FROM quote_revisions changed
    CROSS JOIN LATERAL (
      (SELECT * FROM daily_prices WHERE symbol = changed.symbol ORDER BY date DESC LIMIT 1)
      UNION
      SELECT * FROM daily_prices WHERE symbol = changed.symbol AND date = ANY(${tradingDates}::date[])
    ) price
    LEFT JOIN LATERAL (
      SELECT close, date FROM daily_prices
      WHERE NOT price.is_live AND symbol = price.symbol AND date < price.date
      ORDER BY date DESC LIMIT 1
    ) prior ON true
    WHERE changed.revision > ${sinceRevision}
    ORDER BY price.date`.execute(db);
  return rows;
}

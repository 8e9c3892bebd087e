import {
  addCalendarDays,
  createBangkokInstant,
  getBangkokDate,
  toBangkokIsoString,
  type CalendarDate,
} from '@tonkla/domain/bangkokTime';
import { roundDecimal } from '@tonkla/domain/decimal';
import type { HistoryRange, PricePoint } from '@tonkla/domain/schemas/market';
import { adjustPriceForSplits, getCumulativeSplitFactor } from '@tonkla/domain/splits';
import { sql } from 'kysely';

import type { MarketState } from './marketState';
import type { Database } from '../../db/connection';

const DAY_COUNTS_BY_RANGE = { '1M': 31, '1Y': 366 };

async function listIntradayPoints(db: Database, symbol: string, date: CalendarDate): Promise<PricePoint[]> {
  const rows = await db
    .selectFrom('intradayPrices')
    .select(['asOf', 'close', 'cumulativeVolume'])
    .where('symbol', '=', symbol)
    .where('minute', '>=', createBangkokInstant(date))
    .orderBy('minute')
    .execute();
  return rows.map((row, index) => ({
    at: toBangkokIsoString(row.asOf),
    close: Number(row.close),
    volume: Math.max(0, Number(row.cumulativeVolume) - Number(rows[index - 1]?.cumulativeVolume ?? 0)),
  }));
}

/** Lists the prices in `range`, which ends on the day of the symbol's latest quote, adjusted for splits. */
export async function listPricePoints(
  db: Database,
  market: MarketState,
  symbol: string,
  range: HistoryRange,
): Promise<PricePoint[]> {
  const quote = market.findQuote(symbol);
  if (!quote) return [];
  const latestDate = getBangkokDate(quote.asOf);
  if (range === '1D') return listIntradayPoints(db, symbol, latestDate);

  const rows = await db
    .selectFrom('dailyPrices')
    .select(['date', 'asOf', 'close', 'volume'])
    .where('symbol', '=', symbol)
    .where('date', '>=', addCalendarDays(latestDate, -DAY_COUNTS_BY_RANGE[range]))
    .where('date', '<=', latestDate)
    .orderBy('date')
    .execute();
  const splits = market.reference.splitsBySymbol.get(symbol);
  return rows.map((row) => {
    const at = toBangkokIsoString(row.asOf);
    if (!splits) return { at, close: Number(row.close), volume: Number(row.volume) };
    const splitFactor = getCumulativeSplitFactor(splits, row.date, latestDate);
    return {
      at,
      close: adjustPriceForSplits(row.close, splits, row.date, latestDate).toNumber(),
      volume: roundDecimal(splitFactor.times(row.volume), 0).toNumber(),
    };
  });
}

/** Only each symbol's latest day is ever charted minute by minute. */
export async function deleteStaleIntradayPrices(db: Database): Promise<void> {
  await sql`
    DELETE FROM intraday_prices
    USING (SELECT symbol, max(minute) AS minute FROM intraday_prices GROUP BY symbol) latest
    WHERE intraday_prices.symbol = latest.symbol AND intraday_prices.minute < latest.minute - interval '1 day'`.execute(
    db,
  );
}

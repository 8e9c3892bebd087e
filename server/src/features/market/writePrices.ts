import { getBangkokDate, toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { groupBy } from '@tonkla/domain/groupBy';
import { INDEX_SYMBOLS } from '@tonkla/domain/schemas/market';
import type { PriceBarRecord, QuoteRecord } from '@tonkla/domain/schemas/marketRecords';
import { getClosingInstant } from '@tonkla/domain/tradingCalendar';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import { excludeUnknownSymbols } from './knownSymbols';
import { findMissingPreviousDay } from './missingDays';
import { loadSymbolCountsByDate, loadTradingCalendar } from './queries';
import { beginMarketRevision } from './revisions';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset, deleteRows } from '../../db/recordset';
import type { WriteOutcome } from '../office/officeKind';
import { assertNoFutureDates, assertRecordsValid, deduplicateRecords, type Indexed } from '../office/recordErrors';
import { triggerPriceAlerts } from '../priceAlerts/triggerPriceAlerts';

/** A quote further in the future would block every correct quote until its time. */
const MAX_CLOCK_SKEW_MINUTES = 5;

type DailyPrice = Indexed<PriceBarRecord & Pick<QuoteRecord, 'change' | 'asOf'>>;
type PriceKey = Pick<DailyPrice, 'symbol' | 'date'>;

function formatPriceKey({ symbol, date }: PriceKey): string {
  return `${symbol} ${date}`;
}

/** Resolves to the number of `prices` that were ignored because their day has a newer price. */
async function storePrices(
  context: ServerContext,
  transaction: Database,
  prices: DailyPrice[],
  source: 'bars' | 'feed',
): Promise<number> {
  const revision = await beginMarketRevision(transaction, source === 'feed' ? 'changedQuotes' : 'all');
  const input = createRecordset(prices, {
    index: 'integer',
    symbol: 'text',
    date: 'date',
    asOf: 'timestamptz',
    close: 'numeric',
    change: 'numeric',
    high: 'numeric',
    low: 'numeric',
    volume: 'bigint',
    value: 'numeric',
  });
  const { rows: writtenRows } = await sql<PriceKey>`
    WITH written AS (
      INSERT INTO daily_prices AS stored (symbol, date, as_of, is_live, close, change, high, low, volume, value)
      SELECT DISTINCT ON (symbol, date)
        symbol, date, "asOf", ${source === 'feed'}::boolean, close, change, nullif(high, 0), nullif(low, 0), volume, value
      FROM ${input} ORDER BY symbol, date, "asOf" DESC, index DESC
      ON CONFLICT (symbol, date) DO UPDATE SET
        as_of = excluded.as_of, is_live = excluded.is_live, close = excluded.close, change = excluded.change,
        high = excluded.high, low = excluded.low, volume = excluded.volume, value = excluded.value
      WHERE excluded.as_of >= stored.as_of
      RETURNING symbol, date, xmax = 0 AS is_inserted
    ), counted AS (
      INSERT INTO price_dates AS stored SELECT date, count(*) FROM written WHERE is_inserted GROUP BY date
      ON CONFLICT (date) DO UPDATE SET symbol_count = stored.symbol_count + excluded.symbol_count
    ), revised AS (
      INSERT INTO quote_revisions SELECT DISTINCT symbol, ${revision}::bigint FROM written
      ON CONFLICT (symbol) DO UPDATE SET revision = excluded.revision
    )
    SELECT symbol, date FROM written`.execute(transaction);

  const writtenKeys = new Set(writtenRows.map(formatPriceKey));
  const acceptedPrices = prices.filter((price) => writtenKeys.has(formatPriceKey(price)));
  await triggerPriceAlerts(context, transaction, acceptedPrices);
  return prices.length - acceptedPrices.length;
}

function addOutdatedCount(outcome: WriteOutcome, outdatedCount: number): WriteOutcome {
  if (outdatedCount === 0) return outcome;
  return {
    skippedCount: outcome.skippedCount + outdatedCount,
    warnings: [...outcome.warnings, `Records older than the stored price of their day skipped: ${outdatedCount}`],
  };
}

/** Keeps the latest quote of each minute. */
async function upsertIntradayPrices(transaction: Database, quotes: Indexed<QuoteRecord>[]): Promise<void> {
  const input = createRecordset(quotes, {
    index: 'integer',
    symbol: 'text',
    asOf: 'timestamptz',
    last: 'numeric',
    volume: 'bigint',
  });
  await sql`
    INSERT INTO intraday_prices AS stored (symbol, minute, as_of, close, cumulative_volume)
    SELECT DISTINCT ON (symbol, minute) symbol, date_trunc('minute', "asOf") AS minute, "asOf", last, volume
    FROM ${input} ORDER BY symbol, minute, "asOf" DESC, index DESC
    ON CONFLICT (symbol, minute) DO UPDATE SET
      as_of = excluded.as_of, close = excluded.close, cumulative_volume = excluded.cumulative_volume
    WHERE excluded.as_of >= stored.as_of`.execute(transaction);
}

export async function writePriceBars(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<PriceBarRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await excludeUnknownSymbols(transaction, allRecords, Object.values(INDEX_SYMBOLS));
  const now = context.clock.now();
  assertNoFutureDates(records, now);

  const calendar = await loadTradingCalendar(transaction);
  const dates = [...new Set(records.map((bar) => bar.date))].sort();
  const bars = deduplicateRecords(records, 'symbol and date', formatPriceKey);
  const prices = [...groupBy(bars, (bar) => bar.date)].flatMap(([date, barsOfDay]) => {
    const asOf = toBangkokIsoString(getClosingInstant(calendar, date));
    return barsOfDay.map((bar) => ({ ...bar, asOf }));
  });
  // A bar counts as of its day's close, so an early one would block that day's live quotes.
  assertRecordsValid(
    prices
      .filter((bar) => new Date(bar.asOf) > now)
      .map(({ index, asOf }) => ({
        index,
        message: `date: The market closes at ${asOf}; import this day's bars after that, or send quotes`,
      })),
  );
  const outdatedCount = await storePrices(context, transaction, prices, 'bars');

  const latestDate = dates.at(-1);
  const missingDay =
    latestDate && findMissingPreviousDay(calendar, await loadSymbolCountsByDate(transaction), latestDate);
  if (missingDay) {
    outcome.warnings.push(
      `The previous trading day (${missingDay}) is missing, so ${latestDate} has no change until it is imported as prices or as a holiday`,
    );
  }
  return addOutdatedCount(outcome, outdatedCount);
}

export async function withdrawPriceBars(transaction: Database, records: PriceBarRecord[]): Promise<number> {
  await beginMarketRevision(transaction, 'all');
  const withdrawnCount = await deleteRows(transaction, 'dailyPrices', records, {
    key: { symbol: 'text', date: 'date' },
    values: { close: 'numeric', volume: 'bigint' },
  });

  const dates = [...new Set(records.map((bar) => bar.date))];
  await sql`DELETE FROM price_dates WHERE date = ANY(${dates})`.execute(transaction);
  await sql`
    INSERT INTO price_dates
    SELECT date, count(*) FROM daily_prices WHERE date = ANY(${dates}) GROUP BY date`.execute(transaction);
  return withdrawnCount;
}

export async function writeQuotes(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<QuoteRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await excludeUnknownSymbols(transaction, allRecords, Object.values(INDEX_SYMBOLS));
  const latestAcceptedTime = addMinutes(context.clock.now(), MAX_CLOCK_SKEW_MINUTES);
  assertRecordsValid(
    records
      .filter((quote) => new Date(quote.asOf) > latestAcceptedTime)
      .map(({ index, asOf }) => ({ index, message: `asOf: ${asOf} is in the future` })),
  );

  const prices = records.map((quote) => ({ ...quote, date: getBangkokDate(quote.asOf), close: quote.last }));
  const outdatedCount = await storePrices(context, transaction, prices, 'feed');
  await upsertIntradayPrices(transaction, records);
  return addOutdatedCount(outcome, outdatedCount);
}

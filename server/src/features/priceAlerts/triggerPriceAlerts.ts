import { getBangkokDate, type CalendarDate } from '@tonkla/domain/bangkokTime';
import { groupBy } from '@tonkla/domain/groupBy';
import { isTargetReached } from '@tonkla/domain/priceAlerts';
import { adjustPriceForSplits } from '@tonkla/domain/splits';
import { sql, type Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import type { PriceAlerts } from '../../db/schema';
import { describePriceAlert, notificationTitles } from '../../locales/notifications';
import { loadSplitsBySymbol } from '../market/queries';
import { createNotifications } from '../notifications/createNotifications';

interface TradedPrice {
  symbol: string;
  date: CalendarDate;
  asOf: string;
  close: number;
}

/** Preselects the alerts that the extremes of `prices` have reached, and those whose target a split has changed. */
async function listCandidates(transaction: Database, prices: TradedPrice[]): Promise<Selectable<PriceAlerts>[]> {
  const { rows } = await sql<Selectable<PriceAlerts>>`
    SELECT alert.* FROM (
      SELECT symbol, min(close) AS low, max(close) AS high, max(date) AS date
      FROM ${createRecordset(prices, { symbol: 'text', date: 'date', close: 'numeric' })} GROUP BY symbol
    ) traded
    CROSS JOIN LATERAL (
      SELECT max(ex_date)::timestamp AT TIME ZONE 'Asia/Bangkok' AS effective_at FROM corporate_actions
      WHERE symbol = traded.symbol AND split_factor IS NOT NULL AND ex_date <= traded.date
    ) latest_split
    JOIN price_alerts alert ON alert.symbol = traded.symbol AND alert.triggered_at IS NULL
    WHERE alert.quote_as_of < latest_split.effective_at
      OR CASE alert.direction WHEN 'above' THEN traded.high >= alert.price ELSE traded.low <= alert.price END
    FOR UPDATE OF alert`.execute(transaction);
  return rows;
}

/** Triggers, once each, the alerts whose split-adjusted target any of `prices` has reached since their `quoteAsOf`. */
export async function triggerPriceAlerts(
  context: ServerContext,
  transaction: Database,
  prices: TradedPrice[],
): Promise<void> {
  const candidates = await listCandidates(transaction, prices);
  if (candidates.length === 0) return;

  const pricesBySymbol = groupBy(prices, (price) => price.symbol);
  const splitsBySymbol = await loadSplitsBySymbol(transaction, [...pricesBySymbol.keys()]);
  const reachedAlerts = candidates.flatMap((alert) => {
    const splits = splitsBySymbol.get(alert.symbol) ?? [];
    const getTarget = (date: CalendarDate): number =>
      adjustPriceForSplits(alert.price, splits, getBangkokDate(alert.quoteAsOf), date).toNumber();
    const trigger = pricesBySymbol
      .get(alert.symbol)
      ?.find(
        ({ asOf, date, close }) =>
          new Date(asOf) >= alert.quoteAsOf && isTargetReached(alert.direction, getTarget(date), close),
      );
    return trigger ? [{ ...alert, price: getTarget(trigger.date), lastPrice: trigger.close }] : [];
  });

  await transaction
    .updateTable('priceAlerts')
    .set({ triggeredAt: context.clock.now() })
    .where('id', '=', sql<string>`ANY(${reachedAlerts.map((alert) => alert.id)})`)
    .execute();
  await createNotifications(
    context,
    transaction,
    reachedAlerts.map((alert) => ({
      userId: alert.userId,
      kind: 'priceAlert',
      deduplicationKey: `price-alert:${alert.id}`,
      title: notificationTitles.priceAlert,
      body: describePriceAlert(alert, alert.lastPrice),
      path: `/security/${encodeURIComponent(alert.symbol)}`,
    })),
  );
}

import type { CalendarDate } from '@tonkla/domain/bangkokTime';
import { isTargetReached } from '@tonkla/domain/priceAlerts';
import { adjustPriceForSplits } from '@tonkla/domain/splits';
import { sql, type Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { PriceAlerts } from '../../db/schema';
import { describePriceAlert, notificationTitles } from '../../locales/notifications';
import { loadSplitsBySymbol } from '../market/queries';
import { createNotifications } from '../notifications/createNotifications';

interface Candidate extends Selectable<PriceAlerts> {
  lastPrice: string;
  quoteDate: CalendarDate;
}

/** Preselects the alerts that the latest price has reached, and those whose target a split has changed. */
async function listCandidates(transaction: Database, symbols: string[]): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    SELECT alert.*, quote.close AS last_price, quote.date AS quote_date
    FROM unnest(${symbols}::text[]) AS changed (symbol)
    CROSS JOIN LATERAL (
      SELECT close, date FROM daily_prices WHERE symbol = changed.symbol ORDER BY date DESC LIMIT 1
    ) quote
    CROSS JOIN LATERAL (
      SELECT max(ex_date) AS date FROM corporate_actions
      WHERE symbol = changed.symbol AND split_factor IS NOT NULL AND ex_date <= quote.date
    ) latest_split
    JOIN price_alerts alert ON alert.symbol = changed.symbol AND alert.triggered_at IS NULL
    WHERE alert.price_date < latest_split.date
      OR CASE alert.direction WHEN 'above' THEN quote.close >= alert.price ELSE quote.close <= alert.price END
    FOR UPDATE OF alert`.execute(transaction);
  return rows;
}

/** Triggers, once each, the alerts on `symbols` whose split-adjusted target the latest price has reached. */
export async function triggerPriceAlerts(
  context: ServerContext,
  transaction: Database,
  symbols: string[],
): Promise<void> {
  const candidates = await listCandidates(transaction, symbols);
  if (candidates.length === 0) return;

  const splitsBySymbol = await loadSplitsBySymbol(transaction, symbols);
  const reachedAlerts = candidates
    .map((alert) => {
      const splits = splitsBySymbol.get(alert.symbol) ?? [];
      return {
        ...alert,
        price: adjustPriceForSplits(alert.price, splits, alert.priceDate, alert.quoteDate).toNumber(),
      };
    })
    .filter(({ direction, price, lastPrice }) => isTargetReached(direction, price, lastPrice));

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
      body: describePriceAlert(alert, Number(alert.lastPrice)),
      path: `/security/${encodeURIComponent(alert.symbol)}`,
    })),
  );
}

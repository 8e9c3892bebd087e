import { getBangkokDate, toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { MAX_PRICE_ALERT_COUNT, type PriceAlert, type PriceAlertRequest } from '@tonkla/domain/schemas/priceAlerts';
import { adjustPriceForSplits } from '@tonkla/domain/splits';
import type { Selectable } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { PriceAlerts } from '../../db/schema';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { serviceMessages } from '../../locales/services';
import type { MarketState } from '../market/marketState';
import { executeWithUserLock } from '../members/queries';

function toPriceAlert(row: Selectable<PriceAlerts>, market: MarketState): PriceAlert {
  const splits = market.reference.splitsBySymbol.get(row.symbol) ?? [];
  const quoteDate = getBangkokDate(market.findQuote(row.symbol)?.asOf ?? row.createdAt);
  return {
    id: row.id,
    symbol: row.symbol,
    direction: row.direction,
    price: adjustPriceForSplits(row.price, splits, getBangkokDate(row.quoteAsOf), quoteDate).toNumber(),
    createdAt: toBangkokIsoString(row.createdAt),
    triggeredAt: row.triggeredAt && toBangkokIsoString(row.triggeredAt),
  };
}

/** Lists the waiting alerts, then the most recently triggered ones. */
export async function listPriceAlerts(db: Database, market: MarketState, userId: string): Promise<PriceAlert[]> {
  const rows = await db
    .selectFrom('priceAlerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('triggeredAt', (order) => order.desc().nullsFirst())
    .orderBy('symbol')
    .orderBy('price')
    .limit(2 * MAX_PRICE_ALERT_COUNT)
    .execute();
  return rows.map((row) => toPriceAlert(row, market));
}

/** Creates an alert, or resolves to an identical one that is still waiting. */
export async function createPriceAlert(
  { db, clock }: ServerContext,
  market: MarketState,
  userId: string,
  { symbol, direction, price }: PriceAlertRequest,
): Promise<PriceAlert> {
  if (!market.reference.securities.findSecurity(symbol)) throw createNotFoundError();

  return executeWithUserLock(db, userId, async (transaction) => {
    const waitingAlerts = (await listPriceAlerts(transaction, market, userId)).filter((alert) => !alert.triggeredAt);
    const identicalAlert = waitingAlerts.find(
      (alert) => alert.symbol === symbol && alert.direction === direction && alert.price === price,
    );
    if (identicalAlert) return identicalAlert;
    if (waitingAlerts.length >= MAX_PRICE_ALERT_COUNT) {
      throw new ApiError(409, 'too_many_price_alerts', serviceMessages.tooManyPriceAlerts);
    }

    const createdAt = clock.now();
    const quoteAsOf = market.findQuote(symbol)?.asOf ?? createdAt;
    const row = await transaction
      .insertInto('priceAlerts')
      .values({ userId, symbol, direction, price, quoteAsOf, createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    return toPriceAlert(row, market);
  });
}

export async function deletePriceAlert(db: Database, userId: string, id: string): Promise<void> {
  const result = await db
    .deleteFrom('priceAlerts')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (result.numDeletedRows === 0n) throw createNotFoundError();
}

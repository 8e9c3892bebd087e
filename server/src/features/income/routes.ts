import { addCalendarDays, getBangkokDate } from '@tonkla/domain/bangkokTime';
import { buildIncomeEntries } from '@tonkla/domain/income';
import { IncomeEntrySchema, type IncomeEntry } from '@tonkla/domain/schemas/holder';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { listCorporateActions } from '../corporateActions/queries';
import type { Feature } from '../feature';
import { listPayments, requireHolder } from '../holder/queries';
import type { MarketCache } from '../market/marketCache';
import { assertWealthConsent } from '../wealth/consent';
import { listUnitChanges } from '../wealth/queries';

/** Dividends are matched to payments, and estimated, this far on each side of today. */
const ACTION_WINDOW_DAYS = 2 * 366;

async function listIncome(
  { db, clock }: ServerContext,
  marketCache: MarketCache,
  userId: string,
): Promise<IncomeEntry[]> {
  const holder = await requireHolder(db, userId);
  await assertWealthConsent(db, userId);
  const [payments, unitChanges] = await Promise.all([listPayments(db, holder), listUnitChanges(db, userId)]);

  const today = getBangkokDate(clock.now());
  const actions = await listCorporateActions(db, {
    from: addCalendarDays(today, -ACTION_WINDOW_DAYS),
    to: addCalendarDays(today, ACTION_WINDOW_DAYS),
    symbols: [...new Set([...unitChanges, ...payments].map((record) => record.symbol))],
  });
  return buildIncomeEntries({
    payments,
    unitChanges,
    actions,
    today,
    calendar: marketCache.getState().reference.calendar,
  });
}

export function createIncomeFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerMemberRoutes(member) {
      member.get('/me/income', { schema: { response: { 200: z.array(IncomeEntrySchema) } } }, (request) =>
        listIncome(context, marketCache, request.userId),
      );
    },
  };
}

import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { Language } from '@tonkla/domain/language';
import { HOLDER_REQUEST_TYPES } from '@tonkla/domain/schemas/tickets';

import { listDevices } from './devices';
import type { ServerContext } from '../../context';
import { listRegistrations } from '../events/queries';
import { findHolder, listHolderRegistrations, listPayments } from '../holder/queries';
import { listFollows, listProgress } from '../learning/queries';
import type { MarketState } from '../market/marketState';
import { getUser } from '../members/queries';
import { listInbox } from '../notifications/inbox';
import { listNotificationPrefs } from '../notifications/settings';
import { listPriceAlerts } from '../priceAlerts/queries';
import { listShortcuts } from '../shortcuts/queries';
import { listTickets } from '../tickets/queries';
import { listWatchItems } from '../watchlist/queries';
import { getWealthConsent } from '../wealth/consent';
import { listHoldings, listUnitChanges } from '../wealth/queries';

const MAX_EXPORTED_NOTIFICATION_COUNT = 100_000;

interface ExportRequest {
  userId: string;
  sessionId: string;
  language: Language;
}

/** Collects everything stored about a user. Holdings without consent, and closed holder services, are null. */
export async function exportUserData(
  context: ServerContext,
  market: MarketState,
  { userId, sessionId, language }: ExportRequest,
): Promise<object> {
  const { db, clock } = context;
  const wealthConsent = await getWealthConsent(db, userId);
  const holder = await findHolder(db, userId);

  return {
    exportedAt: toBangkokIsoString(clock.now()),
    user: await getUser(db, userId),
    devices: await listDevices(context, userId, sessionId),
    watchlist: await listWatchItems(db, userId),
    priceAlerts: await listPriceAlerts(db, market, userId),
    shortcuts: await listShortcuts(db, userId),
    wealthConsent,
    holdings: wealthConsent.granted ? await listHoldings(db, userId, language) : null,
    unitChanges: wealthConsent.granted ? await listUnitChanges(db, userId) : null,
    holderRegistrations: holder ? await listHolderRegistrations(db, holder, language) : null,
    payments: holder ? await listPayments(db, holder) : null,
    holderRequests: holder ? await listTickets(db, userId, HOLDER_REQUEST_TYPES, language) : null,
    supportRequests: await listTickets(db, userId, ['support'], language),
    eventRegistrations: await listRegistrations(context, userId, language),
    follows: await listFollows(context, userId, language),
    progress: await listProgress(db, userId),
    notificationPrefs: await listNotificationPrefs(db, userId),
    notifications: (await listInbox(db, userId, language, { limit: MAX_EXPORTED_NOTIFICATION_COUNT })).items,
  };
}

import { MAX_OFFICE_RECORD_COUNT } from '@tonkla/domain/schemas/office';
import type { ServerContext } from '@tonkla/server/context';
import { registerForEvent } from '@tonkla/server/features/events/registrations';
import { findOrCreateUser } from '@tonkla/server/features/members/queries';

import { createSecurityRecords } from './companies';
import { createContent, PLAYLISTS, TOPICS } from './content';
import { createCorporateActions } from './corporateActions';
import { createHolderRegistrations, createHoldings, createPayments, INVESTOR, NEW_MEMBER } from './members';
import { createNews } from './news';
import { createPriceHistory } from './priceHistory';
import { createDirectory, createEvents, createFxRates, FULL_EVENT } from './services';
import type { DevServer } from '../server/devServer';

/** The sample exchange never closes, so that prices move whenever a developer looks. */
const ALWAYS_OPEN = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, opensAt: '00:00', closesAt: '24:00' }));

async function fillEvent(context: ServerContext): Promise<void> {
  for (let seatNumber = 1; seatNumber <= FULL_EVENT.capacity; seatNumber++) {
    const userId = await findOrCreateUser(context, `attendee${seatNumber}@tonkla.example`, 'th');
    await registerForEvent(context, { userId, eventId: FULL_EVENT.id, acceptsWaitlist: true });
  }
}

export async function loadSamples({ office, mediaUrl, context }: DevServer): Promise<void> {
  const recordsByKind: Record<string, object[]> = {
    'trading-hours': ALWAYS_OPEN,
    securities: createSecurityRecords(),
    prices: createPriceHistory(),
    actions: createCorporateActions(),
    news: createNews(),
    fx: createFxRates(),
    events: createEvents(),
    directory: createDirectory(),
    topics: TOPICS,
    content: createContent(mediaUrl),
    playlists: PLAYLISTS,
    members: [INVESTOR, NEW_MEMBER],
    holdings: createHoldings(),
    payments: createPayments(),
    'holder-registrations': createHolderRegistrations(),
  };
  for (const [kind, records] of Object.entries(recordsByKind)) {
    for (let offset = 0; offset < records.length; offset += MAX_OFFICE_RECORD_COUNT) {
      await office.putRecords(kind, records.slice(offset, offset + MAX_OFFICE_RECORD_COUNT));
    }
  }
  await fillEvent(context);
}

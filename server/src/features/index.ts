import type { ServerContext } from '../context';
import { createAccountFeature } from './account/routes';
import { createContentFeature } from './content/routes';
import { createCorporateActionsFeature } from './corporateActions/routes';
import { createDirectoryFeature } from './directory/routes';
import { createEventsFeature } from './events/routes';
import type { Feature } from './feature';
import { createFxFeature } from './fx/routes';
import { createHealthFeature } from './health/routes';
import { createHolderFeature } from './holder/routes';
import { createIdentityFeature } from './identity/routes';
import { createIncomeFeature } from './income/routes';
import { createLearningFeature } from './learning/routes';
import { startMarketCache } from './market/marketCache';
import { createMailFeature } from '../mail/mailQueue';
import { createMarketFeature } from './market/routes';
import { createMembersFeature } from './members/routes';
import { createNewsFeature } from './news/routes';
import { createNotificationsFeature } from './notifications/routes';
import { createOfficeFeature } from './office/routes';
import { createPriceAlertsFeature } from './priceAlerts/routes';
import { createSessionsFeature } from './sessions/routes';
import { createShortcutsFeature } from './shortcuts/routes';
import { createTicketsFeature } from './tickets/routes';
import { createWatchlistFeature } from './watchlist/routes';
import { createWealthFeature } from './wealth/routes';

export async function createFeatures(context: ServerContext): Promise<Feature[]> {
  const marketCache = await startMarketCache(context);
  return [
    createAccountFeature(context, marketCache),
    createContentFeature(context),
    createCorporateActionsFeature(context, marketCache),
    createDirectoryFeature(context),
    createEventsFeature(context),
    createFxFeature(context),
    createHealthFeature(context),
    createHolderFeature(context),
    createIdentityFeature(context),
    createIncomeFeature(context, marketCache),
    createLearningFeature(context),
    createMailFeature(context),
    createMarketFeature(context, marketCache),
    createMembersFeature(context),
    createNewsFeature(context),
    createNotificationsFeature(context),
    createOfficeFeature(context),
    createPriceAlertsFeature(context, marketCache),
    createSessionsFeature(context),
    createShortcutsFeature(context),
    createTicketsFeature(context),
    createWatchlistFeature(context, marketCache),
    createWealthFeature(context),
  ];
}

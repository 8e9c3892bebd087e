import type { ServerContext } from '../context';
import { createMailFeature } from '../mail/mailQueue';
import type { Feature } from './feature';
import { createHealthFeature } from './health/routes';
import { createIdentityFeature } from './identity/routes';
import { createMarketFeature } from './market/routes';
import { startMarketCache } from './market/marketCache';
import { createCorporateActionsFeature } from './corporateActions/routes';
import { createWatchlistFeature } from './watchlist/routes';
import { createMembersFeature } from './members/routes';
import { createOfficeFeature } from './office/routes';
import { createSessionsFeature } from './sessions/routes';
import { createWealthFeature } from './wealth/routes';

export async function createFeatures(context: ServerContext): Promise<Feature[]> {
  const marketCache = await startMarketCache(context);
  return [
    createCorporateActionsFeature(context, marketCache),
    createHealthFeature(context),
    createIdentityFeature(context),
    createMailFeature(context),
    createMarketFeature(context, marketCache),
    createMembersFeature(context),
    createOfficeFeature(context),
    createSessionsFeature(context),
    createWatchlistFeature(context, marketCache),
    createWealthFeature(context),
  ];
}

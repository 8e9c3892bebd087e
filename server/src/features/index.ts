import type { ServerContext } from '../context';
import { createMailFeature } from '../mail/mailQueue';
import type { Feature } from './feature';
import { createHealthFeature } from './health/routes';
import { createIdentityFeature } from './identity/routes';
import { createMembersFeature } from './members/routes';
import { createOfficeFeature } from './office/routes';
import { createSessionsFeature } from './sessions/routes';
import { createWealthFeature } from './wealth/routes';

export function createFeatures(context: ServerContext): Promise<Feature[]> {
  return Promise.all([
    createHealthFeature(context),
    createIdentityFeature(context),
    createMailFeature(context),
    createMembersFeature(context),
    createOfficeFeature(context),
    createSessionsFeature(context),
    createWealthFeature(context),
  ]);
}

import {
  CalendarQuerySchema,
  CorporateActionRecordSchema,
  CorporateActionSchema,
} from '@tonkla/domain/schemas/corporateActions';
import { z } from 'zod';

import { sendExDateReminders } from './reminders';
import type { ServerContext } from '../../context';
import { DAYTIME_HOURLY_SCHEDULE } from '../../jobs/queue';
import type { Feature } from '../feature';
import { listCorporateActions } from './queries';
import { withdrawCorporateActionById, withdrawCorporateActions, writeCorporateActions } from './writeActions';
import type { MarketCache } from '../market/marketCache';
import { registerOfficeKind } from '../office/officeKind';

export function createCorporateActionsFeature(context: ServerContext, marketCache: MarketCache): Feature {
  return {
    registerPublicRoutes(app) {
      app.get(
        '/calendar',
        { schema: { querystring: CalendarQuerySchema, response: { 200: z.array(CorporateActionSchema) } } },
        (request) => listCorporateActions(context.db, request.query),
      );
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'actions',
        recordSchema: CorporateActionRecordSchema,
        write: writeCorporateActions,
        withdrawById: withdrawCorporateActionById,
        withdrawRecords: withdrawCorporateActions,
        afterCommit: marketCache.refresh,
      });
    },
    tasks: { sendExDateReminders: () => sendExDateReminders(context) },
    crontab: [`${DAYTIME_HOURLY_SCHEDULE} sendExDateReminders ?fill=1h`],
  };
}

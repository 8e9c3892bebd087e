import {
  HoldingRecordSchema,
  PortfolioSchema,
  WealthConsentSchema,
  WealthConsentUpdateSchema,
} from '@tonkla/domain/schemas/wealth';
import { buildPortfolio } from '@tonkla/domain/wealth';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import { assertWealthConsent, getWealthConsent, grantWealthConsent, revokeWealthConsent } from './consent';
import { listHoldings } from './queries';
import { withdrawHoldings, writeHoldings } from './writeHoldings';
import { registerOfficeKind } from '../office/officeKind';

export function createWealthFeature(context: ServerContext): Feature {
  const { db } = context;

  return {
    registerMemberRoutes(member) {
      member.get('/me/wealth-consent', { schema: { response: { 200: WealthConsentSchema } } }, (request) =>
        getWealthConsent(db, request.userId),
      );

      member.put(
        '/me/wealth-consent',
        { schema: { body: WealthConsentUpdateSchema, response: { 200: WealthConsentSchema } } },
        async ({ userId, body }) => {
          await (body.granted ? grantWealthConsent(context, userId) : revokeWealthConsent(context, userId));
          return getWealthConsent(db, userId);
        },
      );

      member.get('/me/holdings', { schema: { response: { 200: PortfolioSchema } } }, async (request) => {
        await assertWealthConsent(db, request.userId);
        return buildPortfolio(await listHoldings(db, request.userId, getRequestLanguage(request)));
      });
    },
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'holdings',
        recordSchema: HoldingRecordSchema,
        write: (transaction, records) => writeHoldings(context, transaction, records),
        withdrawRecords: withdrawHoldings,
      });
    },
  };
}

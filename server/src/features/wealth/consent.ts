import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { WealthConsent } from '@tonkla/domain/schemas/wealth';

import type { ServerContext } from '../../context';
import { createBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/connection';
import { ApiError } from '../../http/apiError';
import { wealthMessages } from '../../locales/wealth';

const listConsentRows = createBatchedQuery('userId', (db, anyUserId) =>
  db.selectFrom('wealthConsents').selectAll().where('userId', '=', anyUserId).execute(),
);

export async function getWealthConsent(db: Database, userId: string): Promise<WealthConsent> {
  const [row] = await listConsentRows(db, userId);
  if (!row) return { granted: false, grantedAt: null, revokedAt: null };
  return {
    granted: row.revokedAt === null,
    grantedAt: toBangkokIsoString(row.grantedAt),
    revokedAt: row.revokedAt && toBangkokIsoString(row.revokedAt),
  };
}

export async function assertWealthConsent(db: Database, userId: string): Promise<void> {
  const { granted } = await getWealthConsent(db, userId);
  if (!granted) throw new ApiError(403, 'consent_required', wealthMessages.consentRequired);
}

export async function grantWealthConsent({ db, clock }: ServerContext, userId: string): Promise<void> {
  const grant = { grantedAt: clock.now(), revokedAt: null };
  await db
    .insertInto('wealthConsents')
    .values({ userId, ...grant })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet(grant).where('wealthConsents.revokedAt', 'is not', null),
    )
    .execute();
}

export async function revokeWealthConsent({ db, clock }: ServerContext, userId: string): Promise<void> {
  await db
    .updateTable('wealthConsents')
    .set({ revokedAt: clock.now() })
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .execute();
}

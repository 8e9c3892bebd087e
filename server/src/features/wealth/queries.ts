import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { UnitChange } from '@tonkla/domain/entitlement';
import type { Language } from '@tonkla/domain/language';
import type { Holding } from '@tonkla/domain/schemas/wealth';

import { createBatchedQuery } from '../../db/batchedQuery';
import type { Database } from '../../db/connection';
import { localizeColumn } from '../../db/json';

const listHoldingRows = createBatchedQuery('userId', (db, anyUserId) =>
  db
    .selectFrom('users')
    .innerJoin('members', 'members.email', 'users.email')
    .innerJoin('holdingSnapshots as snapshots', 'snapshots.memberId', 'members.memberId')
    .innerJoin('holdings', (join) =>
      join.onRef('holdings.memberId', '=', 'snapshots.memberId').onRef('holdings.source', '=', 'snapshots.source'),
    )
    .leftJoin('securities', 'securities.symbol', 'holdings.symbol')
    .selectAll('holdings')
    .select(['users.id as userId', 'snapshots.asOf', 'nameTh', 'nameEn', 'securities.symbol as listedSymbol'])
    .where('users.id', '=', anyUserId)
    .orderBy('marketValue', 'desc')
    .orderBy('holdings.symbol')
    .execute(),
);

/** Lists holdings by descending value. The caller must have checked the user's consent. */
export async function listHoldings(db: Database, userId: string, language: Language): Promise<Holding[]> {
  const rows = await listHoldingRows(db, userId);
  return rows.map((row) => ({
    id: row.id,
    userId,
    symbol: row.symbol,
    name: localizeColumn(row.name ?? { th: row.nameTh, en: row.nameEn }, language) || row.symbol,
    assetClass: row.assetClass,
    units: Number(row.units),
    marketValue: Number(row.marketValue),
    source: row.source,
    asOf: toBangkokIsoString(row.asOf),
    isListed: row.listedSymbol !== null,
  }));
}

/** Lists every change in the user's units, oldest first. The caller must have checked the user's consent. */
export async function listUnitChanges(db: Database, userId: string): Promise<UnitChange[]> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('members', 'members.email', 'users.email')
    .innerJoin('unitChanges', 'unitChanges.memberId', 'members.memberId')
    .select(['source', 'symbol', 'units', 'asOf'])
    .where('users.id', '=', userId)
    .orderBy('asOf')
    .execute();
  return rows.map((row) => ({ ...row, units: Number(row.units), asOf: toBangkokIsoString(row.asOf) }));
}

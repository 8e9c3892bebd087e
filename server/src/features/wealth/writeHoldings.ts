import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { RecordIssue } from '@tonkla/domain/schemas/office';
import type { HoldingRecord } from '@tonkla/domain/schemas/wealth';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset, deleteRows } from '../../db/recordset';
import { resolveMemberRecords } from '../members/memberRecords';
import { createSourceSpeller } from '../members/sourceSpelling';
import type { WriteOutcome } from '../office/officeKind';
import { assertNoRecordConflicts, assertRecordsValid, assertUniqueRecords, type Indexed } from '../office/recordErrors';

type Snapshot = Indexed<Pick<HoldingRecord, 'memberId' | 'source' | 'asOf'>>;

/** Returns one snapshot per member and source. Refuses an `asOf` that is in the future or differs within one. */
function collectSnapshots(records: Indexed<HoldingRecord>[], now: Date): Snapshot[] {
  const snapshotsByKey = new Map<string, Snapshot>();
  const issues: RecordIssue[] = [];
  for (const { index, memberId, source, asOf } of records) {
    const key = JSON.stringify([memberId, source]);
    const snapshot = snapshotsByKey.get(key) ?? { index, memberId, source, asOf };
    snapshotsByKey.set(key, snapshot);

    if (new Date(asOf) > now) {
      issues.push({ index, message: `asOf: ${asOf} is in the future` });
    } else if (Date.parse(asOf) !== Date.parse(snapshot.asOf)) {
      issues.push({ index, message: `asOf: Other records of this member and source are as of ${snapshot.asOf}` });
    }
  }
  assertRecordsValid(issues);
  return [...snapshotsByKey.values()];
}

async function normalizeSources(
  transaction: Database,
  records: Indexed<HoldingRecord>[],
): Promise<Indexed<HoldingRecord>[]> {
  const spellSource = await createSourceSpeller(transaction, 'holdingSnapshots');
  return records.map((record) => ({ ...record, source: spellSource(record.source) }));
}

/** Replaces each member's holdings from each source in `allRecords`. Other sources are untouched. */
export async function writeHoldings(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<HoldingRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, await normalizeSources(transaction, allRecords));
  const snapshots = createRecordset(collectSnapshots(records, context.clock.now()), {
    index: 'integer',
    memberId: 'text',
    source: 'text',
    asOf: 'timestamptz',
  });
  const identifiedRecords = records.map((record) => ({
    ...record,
    id: record.id ?? `${record.source}:${record.symbol}`,
  }));
  assertUniqueRecords(identifiedRecords, ({ memberId, source }) => [memberId, source]);
  const holdings = createRecordset(identifiedRecords, {
    memberId: 'text',
    source: 'text',
    id: 'text',
    symbol: 'text',
    name: 'jsonb',
    assetClass: 'asset_class',
    units: 'numeric',
    marketValue: 'numeric',
  });

  const { rows: newerSnapshots } = await sql<{ index: number; asOf: Date }>`
    SELECT input.index, stored.as_of FROM ${snapshots}
    JOIN holding_snapshots stored ON (stored.member_id, stored.source) = (input."memberId", input.source)
    WHERE stored.as_of > input."asOf"`.execute(transaction);
  assertNoRecordConflicts(
    newerSnapshots.map(({ index, asOf }) => ({
      index,
      message: `asOf: Older than the stored snapshot of ${toBangkokIsoString(asOf)}`,
    })),
  );

  await sql`
    INSERT INTO holding_snapshots (member_id, source, as_of) SELECT "memberId", source, "asOf" FROM ${snapshots}
    ON CONFLICT (member_id, source) DO UPDATE SET as_of = excluded.as_of`.execute(transaction);
  await sql`
    WITH replaced AS (
      DELETE FROM holdings WHERE (member_id, source) IN (SELECT "memberId", source FROM ${snapshots})
      RETURNING member_id, source, symbol, units
    ), compared (member_id, source, symbol, old_units, new_units) AS (
      SELECT *, 0 FROM replaced UNION ALL SELECT "memberId", source, symbol, 0, units FROM ${holdings}
    )
    INSERT INTO unit_changes (member_id, source, symbol, as_of, units)
    SELECT member_id, source, symbol, as_of, sum(new_units)
    FROM compared JOIN holding_snapshots USING (member_id, source)
    GROUP BY member_id, source, symbol, as_of HAVING sum(new_units) <> sum(old_units)
    ON CONFLICT (member_id, source, symbol, as_of) DO UPDATE SET units = excluded.units`.execute(transaction);
  await sql`
    INSERT INTO holdings (member_id, source, id, symbol, name, asset_class, units, market_value)
    SELECT * FROM ${holdings} WHERE units > 0`.execute(transaction);
  return outcome;
}

/** Deletes the snapshots that `records` belong to, with their history, so that an older file is accepted again. */
export async function withdrawHoldings(transaction: Database, records: Indexed<HoldingRecord>[]): Promise<number> {
  const key = { memberId: 'text', source: 'text', asOf: 'timestamptz' };
  return deleteRows(transaction, 'holdingSnapshots', await normalizeSources(transaction, records), key);
}

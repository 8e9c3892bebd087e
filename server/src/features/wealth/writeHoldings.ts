import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { RecordIssue } from '@tonkla/domain/schemas/office';
import type { HoldingRecord } from '@tonkla/domain/schemas/wealth';
import { type RawBuilder, sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { resolveMemberRecords } from '../members/memberRecords';
import { createSourceSpeller } from '../members/sourceSpelling';
import type { WriteOutcome } from '../office/officeKind';
import { assertNoRecordConflicts, assertRecordsValid, assertUniqueRecords, type Indexed } from '../office/recordErrors';

type Snapshot = Indexed<Pick<HoldingRecord, 'memberId' | 'source' | 'asOf'>>;

const SNAPSHOT_COLUMNS = { index: 'integer', memberId: 'text', source: 'text', asOf: 'timestamptz' };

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

async function identifyHoldings(
  transaction: Database,
  records: Indexed<HoldingRecord>[],
): Promise<(Indexed<HoldingRecord> & { id: string })[]> {
  const spellSource = await createSourceSpeller(transaction, 'holdingSnapshots');
  return records.map((record) => {
    const source = spellSource(record.source);
    return { ...record, source, id: record.id ?? `${source}:${record.symbol}` };
  });
}

/** Deletes the stored snapshot of each member and source in `snapshots`, and the unit changes from its `asOf` on. */
async function deleteSnapshots(transaction: Database, snapshots: RawBuilder<unknown>): Promise<void> {
  await sql`
    WITH keys AS (SELECT * FROM ${snapshots}), deleted AS (
      DELETE FROM holding_snapshots WHERE (member_id, source) IN (SELECT "memberId", source FROM keys)
    )
    DELETE FROM unit_changes changes USING keys
    WHERE (changes.member_id, changes.source) = (keys."memberId", keys.source) AND as_of >= keys."asOf"`.execute(
    transaction,
  );
}

/** Replaces each member's holdings from each source in `allRecords`. Other sources are untouched. */
export async function writeHoldings(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<HoldingRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, await identifyHoldings(transaction, allRecords));
  const snapshots = createRecordset(collectSnapshots(records, context.clock.now()), SNAPSHOT_COLUMNS);
  assertUniqueRecords(records, ({ memberId, source }) => [memberId, source]);
  const holdings = createRecordset(records, {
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

  await deleteSnapshots(transaction, snapshots);
  await sql`
    INSERT INTO holding_snapshots (member_id, source, as_of)
    SELECT "memberId", source, "asOf" FROM ${snapshots}`.execute(transaction);
  await sql`
    WITH reported AS (SELECT * FROM ${holdings}), inserted AS (
      INSERT INTO holdings (member_id, source, id, symbol, name, asset_class, units, market_value)
      SELECT * FROM reported WHERE units > 0
    ), compared (member_id, source, symbol, old_units, new_units) AS (
      (SELECT DISTINCT ON (member_id, source, symbol) member_id, source, symbol, units, 0 FROM unit_changes
        WHERE (member_id, source) IN (SELECT "memberId", source FROM ${snapshots})
        ORDER BY member_id, source, symbol, as_of DESC)
      UNION ALL SELECT "memberId", source, symbol, NULL, units FROM reported
    )
    INSERT INTO unit_changes (member_id, source, symbol, as_of, units)
    SELECT member_id, source, symbol, as_of, sum(new_units)
    FROM compared JOIN holding_snapshots USING (member_id, source)
    GROUP BY member_id, source, symbol, as_of
    HAVING sum(new_units) IS DISTINCT FROM sum(old_units)`.execute(transaction);
  return outcome;
}

/** Deletes each snapshot that `allRecords` wrote and nothing has corrected, so that an older file is accepted again. */
export async function withdrawHoldings(transaction: Database, allRecords: Indexed<HoldingRecord>[]): Promise<number> {
  const records = await identifyHoldings(transaction, allRecords);
  const input = createRecordset(records, { ...SNAPSHOT_COLUMNS, id: 'text', units: 'numeric', marketValue: 'numeric' });
  const { rows: snapshots } = await sql<Snapshot & { recordCount: number }>`
    SELECT snapshots.member_id, snapshots.source, snapshots.as_of::text, count(*)::integer AS record_count FROM ${input}
    JOIN holding_snapshots snapshots
      ON (snapshots.member_id, snapshots.source, snapshots.as_of) = (input."memberId", input.source, input."asOf")
    LEFT JOIN holdings ON (holdings.member_id, holdings.source, holdings.id) = (input."memberId", input.source, input.id)
    GROUP BY snapshots.member_id, snapshots.source
    HAVING every(input.units = coalesce(holdings.units, 0) AND input."marketValue" = market_value IS NOT FALSE)`.execute(
    transaction,
  );

  await deleteSnapshots(transaction, createRecordset(snapshots, SNAPSHOT_COLUMNS));
  return snapshots.reduce((sum, snapshot) => sum + snapshot.recordCount, 0);
}

import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import type { RecordIssue } from '@tonkla/domain/schemas/office';
import type { HoldingRecord } from '@tonkla/domain/schemas/wealth';
import { sql } from 'kysely';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';
import { resolveMemberRecords } from '../members/memberRecords';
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

/** Replaces each member's holdings from each source in `allRecords`. Other sources are untouched. */
export async function writeHoldings(
  context: ServerContext,
  transaction: Database,
  allRecords: Indexed<HoldingRecord>[],
): Promise<WriteOutcome> {
  const { records, outcome } = await resolveMemberRecords(transaction, allRecords);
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
    DELETE FROM holding_snapshots
    WHERE (member_id, source) IN (SELECT "memberId", source FROM ${snapshots})`.execute(transaction);
  await sql`
    INSERT INTO holding_snapshots (member_id, source, as_of)
    SELECT "memberId", source, "asOf" FROM ${snapshots}`.execute(transaction);
  await sql`
    INSERT INTO holdings (member_id, source, id, symbol, name, asset_class, units, market_value)
    SELECT * FROM ${holdings} WHERE units > 0`.execute(transaction);

  return outcome;
}

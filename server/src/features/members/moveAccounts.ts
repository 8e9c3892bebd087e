import { sql } from 'kysely';

import { mergeUsers } from './mergeUsers';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { createRecordset } from '../../db/recordset';

export interface EmailChange {
  memberId: string;
  oldEmail: string;
  newEmail: string;
}

export async function revokeAccess({ clock }: ServerContext, transaction: Database, userIds: string[]): Promise<void> {
  const anyUserId = sql<string>`ANY(${userIds})`;
  await transaction.deleteFrom('authorizationCodes').where('userId', '=', anyUserId).execute();
  await transaction.deleteFrom('sessions').where('userId', '=', anyUserId).execute();
  await transaction
    .updateTable('wealthConsents')
    .set({ revokedAt: clock.now() })
    .where('userId', '=', anyUserId)
    .where('revokedAt', 'is', null)
    .execute();
}

/**
 * Moves each member's account to their new address, where they must sign in and consent again. An account that is
 * already there is merged into it. Resolves to a warning for each merge.
 */
export async function moveAccounts(
  context: ServerContext,
  transaction: Database,
  changes: EmailChange[],
): Promise<string[]> {
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', '=', sql<string>`ANY(${changes.flatMap(({ oldEmail, newEmail }) => [oldEmail, newEmail])})`)
    .orderBy('id')
    .forUpdate()
    .execute();
  const userIdsByEmail = new Map(users.map(({ email, id }) => [email, id]));
  await revokeAccess(context, transaction, [...userIdsByEmail.values()]);

  const moves = changes.flatMap((change) => {
    const userId = userIdsByEmail.get(change.oldEmail);
    return userId ? [{ ...change, userId }] : [];
  });
  const movingUserIds = new Set(moves.map((move) => move.userId));
  const warnings: string[] = [];
  for (const { memberId, userId, newEmail } of moves) {
    const existingUserId = userIdsByEmail.get(newEmail);
    if (!existingUserId || movingUserIds.has(existingUserId)) continue;
    const { droppedSymbols } = await mergeUsers(context, transaction, existingUserId, userId);
    warnings.push(`Member ${memberId}: The account at the new address was merged into theirs`);
    if (droppedSymbols.length > 0) {
      warnings.push(`Member ${memberId}: The merged watchlist had no room for ${droppedSymbols.join(', ')}`);
    }
  }

  // Uniqueness is checked row by row, so an exchange of addresses must release both before assigning either.
  await sql`UPDATE users SET email = id WHERE id = ANY(${[...movingUserIds]})`.execute(transaction);
  await sql`
    UPDATE users SET email = input."newEmail" FROM ${createRecordset(moves, { userId: 'uuid', newEmail: 'text' })}
    WHERE users.id = input."userId"`.execute(transaction);
  return warnings;
}

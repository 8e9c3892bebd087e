import { toBangkokIsoString } from '@tonkla/domain/bangkokTime';
import { createEmptyProgress } from '@tonkla/domain/content';
import type { Language } from '@tonkla/domain/language';
import {
  MAX_FOLLOW_COUNT,
  mergeProgress,
  type ContentProgress,
  type Follow,
  type FollowTarget,
  type ProgressUpdate,
} from '@tonkla/domain/schemas/learning';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import { ApiError, createNotFoundError } from '../../http/apiError';
import { serviceMessages } from '../../locales/services';
import { findContentSummaries } from '../content/queries';
import { executeWithUserLock } from '../members/queries';

async function assertTargetExists(context: ServerContext, { targetType, targetId }: FollowTarget): Promise<void> {
  const target =
    targetType === 'topic'
      ? await context.db.selectFrom('topics').select('id').where('id', '=', targetId).executeTakeFirst()
      : (await findContentSummaries(context, [targetId], 'en')).get(targetId);
  if (!target) throw createNotFoundError();
}

/** Lists follows, oldest first. Followed content that is no longer published is omitted. */
export async function listFollows(context: ServerContext, userId: string, language: Language): Promise<Follow[]> {
  const rows = await context.db
    .selectFrom('follows')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const contentIds = rows.filter((row) => row.targetType === 'content').map((row) => row.targetId);
  const summariesById = await findContentSummaries(context, contentIds, language);

  return rows.flatMap((row) => {
    const content = row.targetType === 'content' ? summariesById.get(row.targetId) : null;
    return content === undefined ? [] : [{ ...row, createdAt: toBangkokIsoString(row.createdAt), content }];
  });
}

export async function addFollow(context: ServerContext, userId: string, target: FollowTarget): Promise<void> {
  await assertTargetExists(context, target);
  await executeWithUserLock(context.db, userId, async (transaction) => {
    await transaction
      .insertInto('follows')
      .values({ ...target, userId, createdAt: context.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const follows = await transaction.selectFrom('follows').select('targetId').where('userId', '=', userId).execute();
    if (follows.length > MAX_FOLLOW_COUNT) throw new ApiError(409, 'too_many_follows', serviceMessages.tooManyFollows);
  });
}

export async function removeFollow(db: Database, userId: string, target: FollowTarget): Promise<void> {
  await db
    .deleteFrom('follows')
    .where((eb) => eb.and({ ...target, userId }))
    .execute();
}

export function listProgress(db: Database, userId: string): Promise<ContentProgress[]> {
  return db.selectFrom('contentProgress').selectAll().where('userId', '=', userId).orderBy('contentId').execute();
}

export async function saveProgress(context: ServerContext, userId: string, update: ProgressUpdate): Promise<void> {
  const { contentId } = update;
  await assertTargetExists(context, { targetType: 'content', targetId: contentId });
  await executeWithUserLock(context.db, userId, async (transaction) => {
    const savedProgress = await transaction
      .selectFrom('contentProgress')
      .selectAll()
      .where((eb) => eb.and({ userId, contentId }))
      .executeTakeFirst();
    const progress = mergeProgress(savedProgress ?? createEmptyProgress(contentId), update);
    await transaction
      .insertInto('contentProgress')
      .values({ ...progress, userId })
      .onConflict((conflict) => conflict.columns(['userId', 'contentId']).doUpdateSet(progress))
      .execute();
  });
}

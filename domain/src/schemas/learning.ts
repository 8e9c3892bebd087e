import { z } from 'zod';

import { InstantSchema, RecordIdSchema } from './common';
import { ContentSummarySchema, MAX_LESSON_COUNT, SecondsSchema } from './content';

export const MAX_FOLLOW_COUNT = 500;

export const FollowTargetSchema = z.object({ targetType: z.enum(['content', 'topic']), targetId: RecordIdSchema });
export type FollowTarget = z.infer<typeof FollowTargetSchema>;

export const FollowSchema = FollowTargetSchema.extend({
  userId: z.string(),
  createdAt: InstantSchema,
  /** Null for a topic. */
  content: ContentSummarySchema.nullable(),
});
export type Follow = z.infer<typeof FollowSchema>;

export const ContentProgressSchema = z.object({
  contentId: RecordIdSchema,
  positionSec: SecondsSchema,
  done: z.boolean(),
  /** In a course, the lesson that `positionSec` belongs to. */
  lessonId: RecordIdSchema.nullable().default(null),
  completedLessonIds: z.array(RecordIdSchema).max(MAX_LESSON_COUNT).default([]),
});
export type ContentProgress = z.infer<typeof ContentProgressSchema>;

/** Holds only the fields that changed, so a device with an outdated record cannot undo another's progress. */
export const ProgressUpdateSchema = z.object({
  contentId: RecordIdSchema,
  positionSec: SecondsSchema.optional(),
  done: z.boolean().optional(),
  lessonId: RecordIdSchema.nullable().optional(),
  /** Added to the lessons that are already complete. */
  completedLessonIds: z.array(RecordIdSchema).max(MAX_LESSON_COUNT).optional(),
});
export type ProgressUpdate = z.infer<typeof ProgressUpdateSchema>;

export function mergeProgress<Progress extends ProgressUpdate>(progress: Progress, update: ProgressUpdate): Progress {
  const lessonIds = new Set([...(progress.completedLessonIds ?? []), ...(update.completedLessonIds ?? [])]);
  return { ...progress, ...update, completedLessonIds: [...lessonIds].slice(-MAX_LESSON_COUNT) };
}

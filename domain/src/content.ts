import { addSeconds } from 'date-fns/addSeconds';
import { secondsInHour } from 'date-fns/constants';

import type { Content, ContentRecord, ContentSummary, Lesson } from './schemas/content';
import type { ContentProgress } from './schemas/learning';

/** How long a stream without a duration counts as live. */
const DEFAULT_STREAM_SECONDS = 4 * secondsInHour;

type ScheduledContent = Pick<ContentRecord, 'type' | 'startsAt' | 'publishedAt' | 'durationSec'>;

export type StreamState = 'upcoming' | 'live' | 'onDemand';

/** Returns when `content` is broadcast, or null if it is only ever on demand. */
export function getStreamInterval(content: ScheduledContent): { start: Date; end: Date } | null {
  if (content.type !== 'live' && !(content.type === 'earningsCall' && content.startsAt)) return null;
  const start = new Date(content.startsAt ?? content.publishedAt);
  return { start, end: addSeconds(start, content.durationSec ?? DEFAULT_STREAM_SECONDS) };
}

export function getStreamState(content: ScheduledContent, now: Date): StreamState {
  const interval = getStreamInterval(content);
  if (!interval || now >= interval.end) return 'onDemand';
  return now < interval.start ? 'upcoming' : 'live';
}

export function createEmptyProgress(contentId: string): ContentProgress {
  return { contentId, positionSec: 0, done: false, lessonId: null, completedLessonIds: [] };
}

/** Returns the completed share of `content`, from 0 to 1. */
export function getProgressFraction(
  content: Pick<ContentSummary, 'durationSec' | 'lessonIds'>,
  progress: ContentProgress | undefined,
): number {
  if (!progress) return 0;
  if (progress.done) return 1;
  if (content.lessonIds.length > 0) {
    return content.lessonIds.filter((id) => progress.completedLessonIds.includes(id)).length / content.lessonIds.length;
  }
  return content.durationSec ? Math.min(1, progress.positionSec / content.durationSec) : 0;
}

/** Marks `lessonId` complete and moves to the next incomplete lesson. The course is done when none is left. */
export function completeLesson(progress: ContentProgress, lessonIds: string[], lessonId: string): ContentProgress {
  const completedLessonIds = lessonIds.filter((id) => id === lessonId || progress.completedLessonIds.includes(id));
  const laterLessonIds = lessonIds.slice(lessonIds.indexOf(lessonId) + 1);
  const nextLessonId = [...laterLessonIds, ...lessonIds].find((id) => !completedLessonIds.includes(id));
  return {
    ...progress,
    completedLessonIds,
    lessonId: nextLessonId ?? lessonId,
    positionSec: 0,
    done: progress.done || nextLessonId === undefined,
  };
}

/** Returns the lesson to continue with, or undefined if `content` has no lessons. */
export function findCurrentLesson(content: Content, progress: ContentProgress): Lesson | undefined {
  return content.lessons.find((lesson) => lesson.id === progress.lessonId) ?? content.lessons[0];
}

import { createEmptyProgress } from '@tonkla/domain/content';
import { ContentSummarySchema, type ContentSummary } from '@tonkla/domain/schemas/content';
import type { ContentProgress, ProgressUpdate } from '@tonkla/domain/schemas/learning';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import { fetchFollows, fetchProgress } from '@/api/learning';
import { useServices } from '@/services/context';
import type { QueuedListItems } from '@/store/followQueue';

import { useQueuedList, useSubmitFollow, type FollowToggle } from './useQueuedList';
import { mapResource, type Resource } from './useResource';
import { useSessionState } from './useSession';

function useFollows(): Resource<QueuedListItems['follows'][]> {
  return useQueuedList('follows', fetchFollows);
}

export function useFollowedContent(): Resource<ContentSummary[]> {
  return mapResource(useFollows(), (follows) => follows.flatMap((follow) => follow.content ?? []).reverse());
}

export function useFollowedTopicIds(): string[] {
  const follows = useFollows().data ?? [];
  return follows.filter((follow) => follow.targetType === 'topic').map((follow) => follow.targetId);
}

function useFollowToggle(item: QueuedListItems['follows']): FollowToggle {
  const submitFollow = useSubmitFollow();
  const isFollowed =
    useFollows().data?.some(
      ({ targetType, targetId }) => targetType === item.targetType && targetId === item.targetId,
    ) ?? false;
  return { isFollowed, toggleFollow: () => submitFollow({ list: 'follows', item, isRemoval: isFollowed }) };
}

export function useContentFollow(content: ContentSummary): FollowToggle {
  // Parsing drops an article's body, which the queue has no use for.
  return useFollowToggle({ targetType: 'content', targetId: content.id, content: ContentSummarySchema.parse(content) });
}

export function useTopicFollow(topicId: string): FollowToggle {
  return useFollowToggle({ targetType: 'topic', targetId: topicId, content: null });
}

export interface ProgressState {
  progress: ContentProgress;
  /** True until a member's saved progress is known, or known to be unavailable. */
  isLoading: boolean;
  updateProgress(getNext: (latest: ContentProgress) => ContentProgress): void;
}

function selectChangedFields(previous: ContentProgress, next: ContentProgress): ProgressUpdate {
  const { contentId, lessonId, positionSec, done, completedLessonIds } = next;
  // A position means nothing without its lesson.
  const hasMoved = lessonId !== previous.lessonId || positionSec !== previous.positionSec;
  return {
    contentId,
    completedLessonIds,
    ...(hasMoved && { lessonId, positionSec }),
    ...(done !== previous.done && { done }),
  };
}

function useProgressList(): Resource<ProgressUpdate[]> {
  return useQueuedList('progress', fetchProgress);
}

export function useSavedProgress(contentId: string): ContentProgress | undefined {
  const savedFields = useProgressList().data?.find((progress) => progress.contentId === contentId);
  return useMemo(() => savedFields && { ...createEmptyProgress(contentId), ...savedFields }, [contentId, savedFields]);
}

/** A visitor's progress lasts only as long as the calling component. */
export function useProgress(contentId: string): ProgressState {
  const { followSync, stores } = useServices();
  const userId = useSessionState('userId');
  const progressList = useProgressList();
  const [localProgress, setLocalProgress] = useState(() => createEmptyProgress(contentId));
  const progress = useSavedProgress(contentId) ?? localProgress;

  // A player that is unmounting calls back with the props of an earlier render.
  const latestProgress = useRef(progress);
  useLayoutEffect(() => {
    latestProgress.current = progress;
  }, [progress]);

  return {
    progress,
    isLoading: userId !== null && !progressList.data && !progressList.error,
    updateProgress(getNext) {
      const nextProgress = getNext(latestProgress.current);
      if (nextProgress === latestProgress.current) return;
      const item = selectChangedFields(latestProgress.current, nextProgress);
      latestProgress.current = nextProgress;
      setLocalProgress(nextProgress);
      // By then, another person may even have signed in.
      if (stores.session.getState().userId === userId)
        followSync.enqueueChange({ list: 'progress', item, isRemoval: false });
    },
  };
}

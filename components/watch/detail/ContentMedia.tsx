import { findCurrentLesson, completeLesson, getStreamState } from '@tonkla/domain/content';
import type { Content, Lesson } from '@tonkla/domain/schemas/content';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ProgressState } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';

import Poster from './Poster';
import VideoPlayer from './VideoPlayer';

interface ContentMediaProps {
  content: Content;
  /** A course's current lesson. */
  lesson: Lesson | undefined;
  progressState: ProgressState;
}

/** The player, or the picture with the reason why nothing plays. */
export default function ContentMedia({ content, lesson, progressState }: ContentMediaProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const { progress, isLoading, updateProgress } = progressState;
  const url = lesson?.mediaUrl ?? content.mediaUrl;
  const streamState = getStreamState(content, now);
  const poster = <Poster content={content} />;

  // Being offline keeps a player from starting. One that has started plays on from its buffer.
  const playerKey = `${lesson?.id}:${attemptCount}`;
  const [startedPlayerKey, setStartedPlayerKey] = useState<string>();
  const hasStarted = startedPlayerKey === playerKey;
  if (isOnline && streamState !== 'upcoming' && !hasStarted) setStartedPlayerKey(playerKey);

  if (content.type === 'article' || !url || streamState === 'upcoming') return poster;
  if (!hasStarted) {
    return (
      <Column gap="md">
        {poster}
        <Notice tone="warning" icon="offline" title={t('watch.needsConnection')} />
      </Column>
    );
  }
  if (isLoading) return poster;

  function savePosition(positionSec: number): void {
    if (streamState === 'live') return;
    // A lesson's player reports once more as it unmounts, when another lesson may have been chosen.
    updateProgress((latest) =>
      findCurrentLesson(content, latest)?.id === lesson?.id ? { ...latest, positionSec } : latest,
    );
  }

  function finishVideo(): void {
    updateProgress((latest) =>
      lesson ? completeLesson(latest, content.lessonIds, lesson.id) : { ...latest, positionSec: 0, done: true },
    );
  }

  return (
    <VideoPlayer
      key={playerKey}
      url={url}
      startPositionSec={streamState === 'live' ? 0 : progress.positionSec}
      onPosition={savePosition}
      onEnd={finishVideo}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

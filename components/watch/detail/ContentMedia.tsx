import { findCurrentLesson, completeLesson, getStreamState } from '@tonkla/domain/content';
import type { Content, Lesson } from '@tonkla/domain/schemas/content';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import { CONTENT_ICONS } from '@/components/watch/contentIcons';
import { describeSchedule } from '@/components/watch/describeSchedule';
import Thumbnail from '@/components/watch/Thumbnail';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ProgressState } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';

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
  const styles = useStyles();
  const language = useLanguage();
  const now = useNow();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const { progress, isLoading, updateProgress } = progressState;
  const url = lesson?.mediaUrl ?? content.mediaUrl;
  const streamState = getStreamState(content, now);
  const poster = <Thumbnail url={content.thumbnailUrl} icon={CONTENT_ICONS[content.type]} style={styles.poster} />;

  // Being offline keeps a player from starting. One that has started plays on from its buffer.
  const playerKey = `${lesson?.id}:${attemptCount}`;
  const [startedPlayerKey, setStartedPlayerKey] = useState<string>();
  const hasStarted = startedPlayerKey === playerKey;
  if (isOnline && streamState !== 'upcoming' && !hasStarted) setStartedPlayerKey(playerKey);

  if (content.type === 'article' || !url) return content.thumbnailUrl !== null && poster;
  if (streamState === 'upcoming' || !hasStarted) {
    return (
      <Column gap="md">
        {poster}
        {streamState === 'upcoming' ? (
          <Notice icon="clock" title={t('watch.notStarted')} detail={describeSchedule(content, now, language, t)} />
        ) : (
          <Notice tone="warning" icon="offline" title={t('watch.needsConnection')} />
        )}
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

const useStyles = makeStyles(({ radius }) => ({
  poster: { borderRadius: radius.card },
}));

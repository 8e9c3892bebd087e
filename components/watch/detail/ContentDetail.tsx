import { findCurrentLesson, getStreamState } from '@tonkla/domain/content';
import type { Content } from '@tonkla/domain/schemas/content';
import { useTranslation } from 'react-i18next';

import RelatedSecurities from '@/components/market/RelatedSecurities';
import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import Column from '@/components/ui/Column';
import Grid from '@/components/ui/Grid';
import GroupHeading from '@/components/ui/GroupHeading';
import Markdown from '@/components/ui/Markdown';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CONTENT_ICONS } from '@/components/watch/contentIcons';
import { describeSchedule } from '@/components/watch/describeSchedule';
import LearningProgress from '@/components/watch/LearningProgress';
import ThumbnailBadge from '@/components/watch/ThumbnailBadge';
import TopicPill from '@/components/watch/TopicPill';
import { useTopics } from '@/hooks/useContent';
import { useContentFollow, useProgress } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';
import { useMemberGuard } from '@/hooks/useSession';
import { useLanguage } from '@/hooks/useSettings';

import ContentMedia from './ContentMedia';
import LessonList from './LessonList';

interface ContentDetailProps {
  content: Content;
}

export default function ContentDetail({ content }: ContentDetailProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const guardMember = useMemberGuard();
  const { isFollowed, toggleFollow } = useContentFollow(content);
  const topics = useTopics().data?.filter((topic) => content.topics.includes(topic.id)) ?? [];
  const progressState = useProgress(content.id);
  const { progress, updateProgress } = progressState;
  const lesson = findCurrentLesson(content, progress);
  const toggleDone = (): void => updateProgress((latest) => ({ ...latest, done: !latest.done }));

  return (
    <>
      <Column gap="md">
        <ContentMedia content={content} lesson={lesson} progressState={progressState} />
        <Row isWrapping>
          {getStreamState(content, now) === 'live' && <ThumbnailBadge isLive label={t('watch.liveBadge')} />}
          <Chip tone="accent" icon={CONTENT_ICONS[content.type]} label={t(`watch.types.${content.type}`)} />
          <Caption>{describeSchedule(content, now, language, t)}</Caption>
        </Row>
        <Text role="heading" aria-level={2} variant="headline">
          {content.title}
        </Text>
        {lesson && <LearningProgress content={content} progress={progress} />}
        <Grid isSizedByContent>
          <Button
            isCompact
            variant={isFollowed ? 'secondary' : 'primary'}
            icon={isFollowed ? 'minus' : 'plus'}
            label={t(isFollowed ? 'watch.unfollow' : 'watch.follow')}
            onPress={toggleFollow}
          />
          <Button
            isCompact
            variant="secondary"
            icon={progress.done ? 'check-circle' : 'circle'}
            label={t(progress.done ? 'watch.done' : 'watch.markDone')}
            onPress={() => guardMember(toggleDone)}
          />
        </Grid>
      </Column>
      {lesson && (
        <LessonList
          lessons={content.lessons}
          currentLessonId={lesson.id}
          completedLessonIds={progress.completedLessonIds}
          onSelect={(lessonId) => updateProgress((latest) => ({ ...latest, lessonId, positionSec: 0 }))}
        />
      )}
      {content.body !== '' && <Markdown>{content.body}</Markdown>}
      {content.symbol !== null && <RelatedSecurities symbols={[content.symbol]} />}
      {topics.length > 0 && (
        <Column gap="xs">
          <GroupHeading title={t('watch.followTopics')} />
          <Row isWrapping>
            {topics.map((topic) => (
              <TopicPill key={topic.id} topic={topic} />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}

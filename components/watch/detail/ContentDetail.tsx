import { findCurrentLesson, getStreamState } from '@tonkla/domain/content';
import type { ContentSummary } from '@tonkla/domain/schemas/content';
import { useTranslation } from 'react-i18next';

import RelatedSecurities from '@/components/market/RelatedSecurities';
import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import Column from '@/components/ui/Column';
import Grid from '@/components/ui/Grid';
import GroupHeading from '@/components/ui/GroupHeading';
import ListSkeleton from '@/components/ui/ListSkeleton';
import Markdown from '@/components/ui/Markdown';
import Notice from '@/components/ui/Notice';
import QueryView from '@/components/ui/QueryView';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { CONTENT_ICONS } from '@/components/watch/contentIcons';
import { describeSchedule } from '@/components/watch/describeSchedule';
import LearningProgress from '@/components/watch/LearningProgress';
import ThumbnailBadge from '@/components/watch/ThumbnailBadge';
import TopicPill from '@/components/watch/TopicPill';
import { useContent, useTopics } from '@/hooks/useContent';
import { useContentFollow, useProgress } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';
import { useMemberGuard } from '@/hooks/useSession';
import { useLanguage } from '@/hooks/useSettings';

import ContentMedia from './ContentMedia';
import LessonList from './LessonList';
import NextContent from './NextContent';
import Poster from './Poster';

interface ContentDetailProps {
  content: ContentSummary;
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
  const details = useContent(content.id);
  const lesson = details.data && findCurrentLesson(details.data, progress);
  const streamState = getStreamState(content, now);
  const toggleDone = (): void => updateProgress((latest) => ({ ...latest, done: !latest.done }));

  return (
    <>
      <Column gap="md">
        {details.data ? (
          <ContentMedia content={details.data} lesson={lesson} progressState={progressState} />
        ) : (
          <Poster content={content} />
        )}
        <Row isWrapping>
          {streamState === 'live' && <ThumbnailBadge isLive label={t('watch.liveBadge')} />}
          <Chip tone="accent" icon={CONTENT_ICONS[content.type]} label={t(`watch.types.${content.type}`)} />
          {streamState !== 'upcoming' && <Caption>{describeSchedule(content, now, language, t)}</Caption>}
        </Row>
        <Text role="heading" aria-level={2} variant="headline">
          {content.title}
        </Text>
        {streamState === 'upcoming' && (
          <Notice icon="clock" title={t('watch.notStarted')} detail={describeSchedule(content, now, language, t)} />
        )}
        {lesson && <LearningProgress content={content} progress={progress} />}
        <Grid isSizedByContent>
          <Button
            isCompact
            variant={isFollowed ? 'secondary' : 'primary'}
            icon={isFollowed ? 'minus' : 'plus'}
            label={t(isFollowed ? 'watch.unfollow' : 'watch.follow')}
            onPress={toggleFollow}
          />
          {streamState !== 'upcoming' && (
            <Button
              isCompact
              variant="secondary"
              icon={progress.done ? 'check-circle' : 'circle'}
              label={t(progress.done ? 'watch.done' : 'watch.markDone')}
              onPress={() => guardMember(toggleDone)}
            />
          )}
        </Grid>
      </Column>
      <QueryView query={details} skeleton={<ListSkeleton rowCount={2} />}>
        {({ body, lessons }) => (
          <>
            {body !== '' && <Markdown>{body}</Markdown>}
            {lesson && (
              <LessonList
                lessons={lessons}
                currentLessonId={lesson.id}
                completedLessonIds={progress.completedLessonIds}
                onSelect={(lessonId) => updateProgress((latest) => ({ ...latest, lessonId, positionSec: 0 }))}
              />
            )}
          </>
        )}
      </QueryView>
      {content.symbol !== null && <RelatedSecurities symbols={[content.symbol]} />}
      <NextContent content={content} />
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

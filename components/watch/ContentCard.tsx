import { getStreamState } from '@tonkla/domain/content';
import { formatDuration } from '@tonkla/domain/dateFormat';
import type { ContentSummary } from '@tonkla/domain/schemas/content';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useSavedProgress } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { openContent } from '@/utils/navigation';

import { CONTENT_ICONS } from './contentIcons';
import { describeSchedule } from './describeSchedule';
import LearningProgress from './LearningProgress';
import Thumbnail from './Thumbnail';
import ThumbnailBadge from './ThumbnailBadge';

interface ContentCardProps {
  content: ContentSummary;
  playlistId?: string;
}

function ContentCard({ content, playlistId }: ContentCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const now = useNow();
  const progress = useSavedProgress(content.id);
  const streamState = getStreamState(content, now);

  return (
    <Touchable onPress={() => openContent(content.id, playlistId)}>
      <Card isFlush>
        <Thumbnail url={content.thumbnailUrl} icon={CONTENT_ICONS[content.type]}>
          <Row isSpread style={styles.badges}>
            <ThumbnailBadge label={t(`watch.types.${content.type}`)} />
            {streamState === 'live' && <ThumbnailBadge isLive label={t('watch.liveBadge')} />}
            {streamState === 'onDemand' && content.durationSec !== null && (
              <ThumbnailBadge label={formatDuration(content.durationSec)} />
            )}
          </Row>
        </Thumbnail>
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={3}>
            {content.title}
          </Text>
          <Caption>{describeSchedule(content, now, language, t)}</Caption>
          <LearningProgress content={content} progress={progress} />
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(ContentCard);

const useStyles = makeStyles(({ space }) => ({
  badges: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  text: { paddingHorizontal: space.card, paddingVertical: space.md, gap: 2 },
}));

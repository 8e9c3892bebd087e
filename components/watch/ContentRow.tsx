import { getStreamState } from '@tonkla/domain/content';
import type { ContentSummary } from '@tonkla/domain/schemas/content';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import { useSavedProgress } from '@/hooks/useLearning';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { openContent } from '@/utils/navigation';

import { CONTENT_ICONS } from './contentIcons';
import { describeSchedule } from './describeSchedule';
import LearningProgress from './LearningProgress';
import Thumbnail from './Thumbnail';

interface ContentRowProps {
  content: ContentSummary;
  playlistId?: string;
}

export default function ContentRow({ content, playlistId }: ContentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const now = useNow();
  const progress = useSavedProgress(content.id);
  return (
    <ListRow
      leading={<Thumbnail url={content.thumbnailUrl} icon={CONTENT_ICONS[content.type]} style={styles.thumbnail} />}
      title={content.title}
      subtitle={
        getStreamState(content, now) === 'onDemand'
          ? t(`watch.types.${content.type}`)
          : describeSchedule(content, now, language, t)
      }
      lineLimit={2}
      onPress={() => openContent(content.id, playlistId)}
    >
      <LearningProgress content={content} progress={progress} />
    </ListRow>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  thumbnail: { width: '28%', maxWidth: 96, borderRadius: radius.tile },
}));

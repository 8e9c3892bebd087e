import type { ContentSummary } from '@tonkla/domain/schemas/content';
import { useTranslation } from 'react-i18next';

import ListRow from '@/components/ui/ListRow';
import { useSavedProgress } from '@/hooks/useLearning';
import { makeStyles } from '@/utils/makeStyles';
import { openContent } from '@/utils/navigation';

import { CONTENT_ICONS } from './contentIcons';
import LearningProgress from './LearningProgress';
import Thumbnail from './Thumbnail';

interface ContentRowProps {
  content: ContentSummary;
}

export default function ContentRow({ content }: ContentRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const progress = useSavedProgress(content.id);
  return (
    <ListRow
      leading={<Thumbnail url={content.thumbnailUrl} icon={CONTENT_ICONS[content.type]} style={styles.thumbnail} />}
      title={content.title}
      subtitle={t(`watch.types.${content.type}`)}
      lineLimit={2}
      trailing={false}
      onPress={() => openContent(content.id)}
    >
      <LearningProgress content={content} progress={progress} />
    </ListRow>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  thumbnail: { width: 96, borderRadius: radius.tile },
}));

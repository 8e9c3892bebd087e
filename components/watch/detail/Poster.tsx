import type { ContentSummary } from '@tonkla/domain/schemas/content';

import { CONTENT_ICONS } from '@/components/watch/contentIcons';
import Thumbnail from '@/components/watch/Thumbnail';
import { makeStyles } from '@/utils/makeStyles';

interface PosterProps {
  content: ContentSummary;
}

/** The picture in the player's position. An article without one has none. */
export default function Poster({ content: { type, thumbnailUrl } }: PosterProps) {
  const styles = useStyles();
  if (type === 'article' && thumbnailUrl === null) return null;

  return <Thumbnail url={thumbnailUrl} icon={CONTENT_ICONS[type]} style={styles.poster} />;
}

const useStyles = makeStyles(({ radius }) => ({
  poster: { borderRadius: radius.card },
}));

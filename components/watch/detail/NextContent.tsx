import type { ContentSummary } from '@tonkla/domain/schemas/content';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import RowGroup from '@/components/ui/RowGroup';
import ContentRow from '@/components/watch/ContentRow';
import { useContentFeed, usePlaylist } from '@/hooks/useContent';

const SUGGESTION_COUNT = 3;

interface NextContentProps {
  content: ContentSummary;
}

/** The rest of the playlist that `content` was opened from, or else more on its topics. */
export default function NextContent({ content: { id, topics } }: NextContentProps) {
  const { t } = useTranslation();
  const { playlistId } = useLocalSearchParams<{ playlistId?: string }>();
  const playlistItems = usePlaylist(playlistId).data?.items ?? [];
  const laterItems = playlistItems.slice(playlistItems.findIndex((item) => item.id === id) + 1);
  const relatedItems = useContentFeed({ topics: topics.length > 0 ? topics : undefined }).data ?? [];

  const isInPlaylist = laterItems.length > 0;
  const items = isInPlaylist ? laterItems : relatedItems.filter((item) => item.id !== id);
  if (items.length === 0) return null;

  return (
    <RowGroup title={t(isInPlaylist ? 'watch.nextInPlaylist' : 'watch.related')}>
      {items.slice(0, SUGGESTION_COUNT).map((item) => (
        <ContentRow key={item.id} content={item} playlistId={isInPlaylist ? playlistId : undefined} />
      ))}
    </RowGroup>
  );
}

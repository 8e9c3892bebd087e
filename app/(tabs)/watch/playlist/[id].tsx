import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import ListSkeleton from '@/components/ui/ListSkeleton';
import LongList from '@/components/ui/LongList';
import Screen from '@/components/ui/Screen';
import ContentCard from '@/components/watch/ContentCard';
import { usePlaylist } from '@/hooks/useContent';
import { mapResource } from '@/hooks/useResource';
import { useIdParam } from '@/hooks/useRouteParams';

export default function PlaylistScreen() {
  const { t } = useTranslation();
  const playlist = usePlaylist(useIdParam());
  return (
    <Screen title={playlist.data?.title ?? t('watch.playlists')} isRefreshable>
      <LongList
        layout="cards"
        query={mapResource(playlist, ({ items }) => items)}
        getKey={(content) => content.id}
        renderItem={(content) => <ContentCard content={content} playlistId={playlist.data?.id} />}
        skeleton={<ListSkeleton heroHeight={196} rowCount={1} />}
        empty={<EmptyState icon="playlist" message={t('watch.empty')} />}
      />
    </Screen>
  );
}

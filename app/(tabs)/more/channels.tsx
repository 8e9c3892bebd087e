import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/ui/EmptyState';
import ListRow from '@/components/ui/ListRow';
import QueryScreen from '@/components/ui/QueryScreen';
import RowGroup from '@/components/ui/RowGroup';
import { useDirectory } from '@/hooks/useDirectory';
import { useOpenLink } from '@/hooks/useOpenLink';
import { mapResource } from '@/hooks/useResource';

export default function ChannelsScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const channels = mapResource(useDirectory(), (directory) => directory.channels);
  return (
    <QueryScreen
      title={t('more.channels')}
      query={channels}
      empty={<EmptyState icon="channels" message={t('more.noChannels')} />}
    >
      {(items) => (
        <RowGroup>
          {items.map(({ id, name, description, url }) => (
            <ListRow
              key={id}
              icon={url.startsWith('https:') ? 'globe' : 'support'}
              tone="info"
              title={name}
              subtitle={description}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      )}
    </QueryScreen>
  );
}

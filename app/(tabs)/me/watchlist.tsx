import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';
import { useTranslation } from 'react-i18next';

import PriceList from '@/components/market/prices/PriceList';
import EmptyWatchlist from '@/components/me/EmptyWatchlist';
import Caption from '@/components/ui/Caption';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import Toolbar from '@/components/ui/Toolbar';
import { useWatchlist } from '@/hooks/useWatchlist';
import { openMarketSegment, openSecurity } from '@/utils/navigation';

export default function WatchlistScreen() {
  const { t } = useTranslation();
  const watchlist = useWatchlist();
  return (
    <Screen
      title={t('me.watchlist')}
      actions={<IconButton icon="plus" label={t('me.addSecurity')} onPress={() => openMarketSegment('prices')} />}
      isRefreshable
      isMemberOnly
    >
      {watchlist.data && (
        <Toolbar>
          <Caption>
            {t('me.watchlistCount', { followedCount: watchlist.data.length, limit: MAX_WATCHLIST_SIZE })}
          </Caption>
        </Toolbar>
      )}
      <PriceList securities={watchlist} empty={<EmptyWatchlist />} onSelect={openSecurity} />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import PriceRow from '@/components/market/PriceRow';
import PreviewSection from '@/components/ui/PreviewSection';
import { selectQuote, useQuotes } from '@/hooks/useQuotes';
import { useWatchlist } from '@/hooks/useWatchlist';
import { openSecurity } from '@/utils/navigation';

import EmptyWatchlist from './EmptyWatchlist';

const PREVIEW_COUNT = 5;

export default function WatchlistSection() {
  const { t } = useTranslation();
  const watchlist = useWatchlist();
  const previewSymbols = (watchlist.data ?? []).slice(0, PREVIEW_COUNT).map((security) => security.symbol);
  const quotes = useQuotes('watchlist', previewSymbols);
  const followedCount = watchlist.data?.length;
  return (
    <PreviewSection
      title={followedCount ? `${t('me.watchlist')} (${followedCount})` : t('me.watchlist')}
      query={watchlist}
      maxItemCount={PREVIEW_COUNT}
      empty={<EmptyWatchlist />}
      renderItem={(security) => (
        <PriceRow
          key={security.symbol}
          security={security}
          quote={selectQuote(quotes, security.symbol)}
          onPress={openSecurity}
        />
      )}
      onSeeAll={() => router.push('/me/watchlist')}
    />
  );
}

import { INDEX_SYMBOLS } from '@tonkla/domain/schemas/market';
import { useEffect } from 'react';

import { useContentFeed, usePlaylists } from '@/hooks/useContent';
import { useChartHistory, useMarketStat } from '@/hooks/useMarket';

interface TabPrefetcherProps {
  onDone(): void;
}

/** Loads the first screens of Market and Watch, so that they open at once and are there offline. */
export default function TabPrefetcher({ onDone }: TabPrefetcherProps) {
  const resources = [
    useMarketStat('main'),
    useChartHistory(INDEX_SYMBOLS.main).history,
    useContentFeed({}),
    usePlaylists(),
  ];
  const isDone = resources.every(({ data, error }) => data !== undefined || error !== null);

  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);
  return null;
}

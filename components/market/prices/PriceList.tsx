import type { Security } from '@tonkla/domain/schemas/market';
import type { ReactNode } from 'react';

import PriceRow from '@/components/market/PriceRow';
import LongList from '@/components/ui/LongList';
import type { ListResource } from '@/hooks/usePagedResource';
import { selectQuote, useVisibleQuotes } from '@/hooks/useQuotes';

interface PriceListProps {
  securities: ListResource<Security>;
  empty: ReactNode;
  onSelect(symbol: string): void;
}

export default function PriceList({ securities, empty, onSelect }: PriceListProps) {
  const { quotes, setVisibleRows } = useVisibleQuotes(securities.data?.map((security) => security.symbol) ?? []);
  return (
    <LongList
      query={securities}
      empty={empty}
      getKey={(security) => security.symbol}
      renderItem={(security) => (
        <PriceRow security={security} quote={selectQuote(quotes, security.symbol)} onPress={onSelect} />
      )}
      onViewableItemsChanged={({ viewableItems }) => setVisibleRows(viewableItems.map((item) => item.index ?? 0))}
    />
  );
}

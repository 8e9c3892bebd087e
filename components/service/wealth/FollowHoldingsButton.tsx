import { MAX_WATCHLIST_SIZE } from '@tonkla/domain/schemas/watchlist';
import type { Holding } from '@tonkla/domain/schemas/wealth';
import { useTranslation } from 'react-i18next';

import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import OnlineButton from '@/components/ui/OnlineButton';
import { useFollowSymbols, useWatchlist } from '@/hooks/useWatchlist';

interface FollowHoldingsButtonProps {
  holdings: Holding[];
}

/** News and ex-date reminders come only for followed securities. */
export default function FollowHoldingsButton({ holdings }: FollowHoldingsButtonProps) {
  const { t } = useTranslation();
  const followSymbols = useFollowSymbols();
  const followedSymbols = useWatchlist().data?.map((security) => security.symbol);
  if (!followedSymbols) return null;

  const listedSymbols = new Set(holdings.filter((holding) => holding.isListed).map((holding) => holding.symbol));
  const newSymbols = [...listedSymbols]
    .filter((symbol) => !followedSymbols.includes(symbol))
    .slice(0, Math.max(0, MAX_WATCHLIST_SIZE - followedSymbols.length));
  if (newSymbols.length === 0) return null;

  return (
    <Column gap="xs">
      <OnlineButton
        isCompact
        variant="secondary"
        icon="star"
        label={t('wealth.followHoldings', { count: newSymbols.length })}
        isBusy={followSymbols.isPending}
        onPress={() => followSymbols.run(newSymbols)}
      />
      <Caption align="center">{t('wealth.followHoldingsHint')}</Caption>
    </Column>
  );
}

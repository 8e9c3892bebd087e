import { formatBaht, formatExact } from '@tonkla/domain/numberFormat';
import type { AssetClass, Portfolio } from '@tonkla/domain/schemas/wealth';
import { shortenCompanyName } from '@tonkla/domain/securities';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TotalValueHero from '@/components/me/TotalValueHero';
import Confirmation from '@/components/ui/Confirmation';
import EmptyState from '@/components/ui/EmptyState';
import GroupHeading from '@/components/ui/GroupHeading';
import ListRow from '@/components/ui/ListRow';
import LongList from '@/components/ui/LongList';
import OnlineButton from '@/components/ui/OnlineButton';
import TrailingFigure from '@/components/ui/TrailingFigure';
import type { IconName } from '@/constants/icons';
import { createLoadedResource } from '@/hooks/useResource';
import { useAmountMask } from '@/hooks/useSettings';
import { useChangeConsent } from '@/hooks/useWealth';

import AllocationCard from './AllocationCard';

const CLASS_ICONS: Record<AssetClass, IconName> = {
  equity: 'market',
  bond: 'bank',
  debenture: 'company',
  taxFund: 'leaf',
};

interface PortfolioOverviewProps {
  portfolio: Portfolio;
}

export default function PortfolioOverview({ portfolio }: PortfolioOverviewProps) {
  const { t } = useTranslation();
  const maskAmount = useAmountMask();
  const changeConsent = useChangeConsent();
  const { holdings } = portfolio;

  return (
    <LongList
      query={createLoadedResource(holdings)}
      getKey={({ source, id }) => `${source}:${id}`}
      renderItem={({ id, source, name, symbol, assetClass, units, marketValue }) => (
        <ListRow
          icon={CLASS_ICONS[assetClass]}
          title={shortenCompanyName(name)}
          subtitle={`${symbol} · ${source}`}
          lineLimit={2}
          trailing={
            <TrailingFigure
              value={maskAmount(formatBaht(marketValue))}
              caption={t('units.units', { amount: maskAmount(formatExact(units)) })}
            />
          }
          onPress={() => router.push({ pathname: '/wealth/holding', params: { source, id } })}
        />
      )}
      header={
        holdings.length > 0 && (
          <>
            <TotalValueHero portfolio={portfolio} />
            <AllocationCard holdings={holdings} />
            <GroupHeading title={t('wealth.holdings')} />
          </>
        )
      }
      empty={
        <EmptyState
          icon="wallet"
          message={t('wealth.empty')}
          actionLabel={t('support.title')}
          onAction={() => router.push('/support')}
        />
      }
      footer={
        <Confirmation
          isDestructive
          title={t('wealth.revokeTitle')}
          message={t('wealth.revokeMessage')}
          confirmLabel={t('wealth.revoke')}
          onConfirm={() => changeConsent.run(false)}
        >
          {(askForConfirmation) => (
            <OnlineButton
              isCompact
              variant="text"
              label={t('wealth.revoke')}
              isBusy={changeConsent.isPending}
              onPress={askForConfirmation}
            />
          )}
        </Confirmation>
      }
    />
  );
}

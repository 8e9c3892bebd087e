import type { Portfolio } from '@tonkla/domain/schemas/wealth';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import TotalValueHero from '@/components/me/TotalValueHero';
import ServiceLinks from '@/components/service/ServiceLinks';
import Confirmation from '@/components/ui/Confirmation';
import EmptyState from '@/components/ui/EmptyState';
import GroupHeading from '@/components/ui/GroupHeading';
import LongList from '@/components/ui/LongList';
import OnlineButton from '@/components/ui/OnlineButton';
import { createLoadedResource } from '@/hooks/useResource';
import { useChangeConsent } from '@/hooks/useWealth';

import AllocationCard from './AllocationCard';
import FollowHoldingsButton from './FollowHoldingsButton';
import HoldingRow from './HoldingRow';

interface PortfolioOverviewProps {
  portfolio: Portfolio;
}

export default function PortfolioOverview({ portfolio }: PortfolioOverviewProps) {
  const { t } = useTranslation();
  const changeConsent = useChangeConsent();
  const { holdings } = portfolio;

  return (
    <LongList
      query={createLoadedResource(holdings)}
      getKey={({ source, id }) => `${source}:${id}`}
      renderItem={(holding) => <HoldingRow holding={holding} />}
      header={
        holdings.length > 0 && (
          <>
            <TotalValueHero portfolio={portfolio} />
            <AllocationCard holdings={holdings} />
            <FollowHoldingsButton holdings={holdings} />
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
        <>
          <ServiceLinks
            serviceKeys={holdings.length > 0 ? ['income', 'dividendTax'] : ['demoTrading', 'partnerApps']}
          />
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
        </>
      }
    />
  );
}

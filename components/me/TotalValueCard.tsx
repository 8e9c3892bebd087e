import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import HeroCard from '@/components/ui/HeroCard';
import QueryView from '@/components/ui/QueryView';
import RefreshButton from '@/components/ui/RefreshButton';
import Row from '@/components/ui/Row';
import Skeleton from '@/components/ui/Skeleton';
import Text from '@/components/ui/Text';
import { usePortfolio } from '@/hooks/useWealth';

import TotalValueHero from './TotalValueHero';

function openWealth(): void {
  router.push('/wealth');
}

export default function TotalValueCard() {
  const { t } = useTranslation();
  return (
    <QueryView query={usePortfolio()} skeleton={<Skeleton height={194} />}>
      {(portfolio) =>
        portfolio && portfolio.holdings.length > 0 ? (
          <TotalValueHero portfolio={portfolio} actions={<RefreshButton variant="hero" />} onOpen={openWealth} />
        ) : (
          <HeroCard>
            <Row isSpread>
              <Text variant="title" color="onHero">
                {t('wealth.total')}
              </Text>
              <RefreshButton variant="hero" />
            </Row>
            <Column gap="card" align="flex-start">
              <Text color="onHero">{t(portfolio ? 'wealth.noneReported' : 'wealth.linkInvitation')}</Text>
              <Button isCompact icon="link" label={t('wealth.link')} onPress={openWealth} />
            </Column>
          </HeroCard>
        )
      }
    </QueryView>
  );
}

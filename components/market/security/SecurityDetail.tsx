import type { Quote, Security } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import Grid from '@/components/ui/Grid';
import type { Resource } from '@/hooks/useResource';
import { useMemberGuard } from '@/hooks/useSession';
import { openOrderTicket, openPriceAlertForm } from '@/utils/navigation';

import ChartCard from './ChartCard';
import CompanyNews from './CompanyNews';
import QuoteSummary from './QuoteSummary';
import SecurityActions from './SecurityActions';
import TradingFigures from './TradingFigures';

interface SecurityDetailProps {
  security: Security;
  quote: Resource<Quote | null>;
}

export default function SecurityDetail({ security, quote }: SecurityDetailProps) {
  const { t } = useTranslation();
  const guardMember = useMemberGuard();
  const { symbol } = security;

  return (
    <>
      <Column gap="md">
        <QuoteSummary security={security} quote={quote} />
        {quote.data && <ChartCard quote={quote.data} />}
        {quote.data && <TradingFigures quote={quote.data} />}
        {!security.delisted && (
          <Grid isSizedByContent>
            <Button
              isCompact
              variant="secondary"
              icon="bell"
              label={t('priceAlerts.open')}
              onPress={() =>
                guardMember(() => openPriceAlertForm(symbol), {
                  title: t('priceAlerts.newTitle', { symbol }),
                  onPress: () => openPriceAlertForm(symbol),
                })
              }
            />
            <Button
              isCompact
              variant="secondary"
              icon="repeat"
              label={t('security.demoTrade')}
              onPress={() => openOrderTicket(symbol)}
            />
          </Grid>
        )}
      </Column>
      <SecurityActions symbol={symbol} quote={quote.data} />
      <CompanyNews symbol={symbol} />
    </>
  );
}

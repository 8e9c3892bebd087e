import type { Quote, Security } from '@tonkla/domain/schemas/market';
import { getSecurityName, isHaltSign } from '@tonkla/domain/securities';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CurrentAlerts from '@/components/market/news/CurrentAlerts';
import { SEVERITY_APPEARANCES } from '@/components/market/news/severity';
import Caption from '@/components/ui/Caption';
import Notice from '@/components/ui/Notice';
import QueryView from '@/components/ui/QueryView';
import Skeleton from '@/components/ui/Skeleton';
import Text from '@/components/ui/Text';
import type { Resource } from '@/hooks/useResource';
import { useLanguage } from '@/hooks/useSettings';

import LastPrice from './LastPrice';

interface QuoteSummaryProps {
  security: Security;
  quote: Resource<Quote | null>;
}

export default function QuoteSummary({ security, quote }: QuoteSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const signs = quote.data?.signs ?? security.signs;
  return (
    <>
      <View>
        <Text variant="bodyStrong">{getSecurityName(security, language)}</Text>
        <Caption>{[t(`market.names.${security.market}`), security.sector].filter(Boolean).join(' · ')}</Caption>
      </View>
      <QueryView query={quote} skeleton={<Skeleton width="60%" height={80} />}>
        {(data) => <LastPrice quote={data} />}
      </QueryView>
      {security.delisted && <Notice tone="neutral" title={t('security.delistedNotice')} />}
      {signs.map((sign) => (
        <Notice
          key={sign}
          {...SEVERITY_APPEARANCES[isHaltSign(sign) ? 'halt' : 'warning']}
          title={`${sign} · ${t(`security.signs.${sign}`)}`}
        />
      ))}
      {/* A halt sign says what the alert would, and the alert is also among the company's news. */}
      {!signs.some(isHaltSign) && <CurrentAlerts symbol={security.symbol} />}
    </>
  );
}

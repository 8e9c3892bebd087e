import { formatDateTime } from '@tonkla/domain/dateFormat';
import { formatAmount } from '@tonkla/domain/numberFormat';
import type { Quote } from '@tonkla/domain/schemas/market';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ChangePill from '@/components/market/ChangePill';
import Caption from '@/components/ui/Caption';
import LargeFigure from '@/components/ui/LargeFigure';
import Row from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useSettings';

interface LastPriceProps {
  quote: Quote | null;
}

export default function LastPrice({ quote }: LastPriceProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <LargeFigure>{formatAmount(quote?.last)}</LargeFigure>
      <Row isWrapping isSpread>
        {quote && <ChangePill change={quote.change} changePct={quote.changePct} />}
        <Caption>{quote ? formatDateTime(quote.asOf, language) : t('security.noQuote')}</Caption>
      </Row>
    </View>
  );
}

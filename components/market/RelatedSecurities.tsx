import { useTranslation } from 'react-i18next';

import RowGroup from '@/components/ui/RowGroup';
import { selectQuote, useQuotes } from '@/hooks/useQuotes';
import { openSecurity } from '@/utils/navigation';

import PriceRow from './PriceRow';

interface RelatedSecuritiesProps {
  symbols: string[];
}

export default function RelatedSecurities({ symbols }: RelatedSecuritiesProps) {
  const { t } = useTranslation();
  const quotes = useQuotes(`related:${symbols.join()}`, symbols);
  return (
    <RowGroup title={t('news.related')}>
      {symbols.map((symbol) => (
        <PriceRow
          key={symbol}
          security={{ symbol, nameTh: symbol, nameEn: symbol, signs: [] }}
          subtitle={t('news.viewSecurity')}
          quote={selectQuote(quotes, symbol)}
          onPress={openSecurity}
        />
      ))}
    </RowGroup>
  );
}

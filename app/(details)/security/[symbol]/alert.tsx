import { useTranslation } from 'react-i18next';

import PriceAlertForm from '@/components/service/priceAlerts/PriceAlertForm';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { useQuote } from '@/hooks/useQuotes';
import { useSymbolParam } from '@/hooks/useRouteParams';

export default function NewPriceAlertScreen() {
  const { t } = useTranslation();
  const symbol = useSymbolParam();
  const quote = useQuote(symbol);
  return (
    <QueryScreen
      title={t('priceAlerts.newTitle', { symbol })}
      query={quote}
      isMemberOnly
      skeleton={<ListSkeleton heroHeight={150} rowCount={2} />}
    >
      {(data) => <PriceAlertForm symbol={symbol} quote={data} />}
    </QueryScreen>
  );
}

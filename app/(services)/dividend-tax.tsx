import { useTranslation } from 'react-i18next';

import TaxSummary from '@/components/service/tax/TaxSummary';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryScreen from '@/components/ui/QueryScreen';
import { usePayments } from '@/hooks/useHolder';

export default function DividendTaxScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('services.dividendTax.name')}
      query={usePayments()}
      isMemberOnly
      skeleton={<ListSkeleton heroHeight={180} />}
    >
      {(payments) => <TaxSummary payments={payments} />}
    </QueryScreen>
  );
}

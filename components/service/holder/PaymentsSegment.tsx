import { createPaidEntry } from '@tonkla/domain/income';
import { useTranslation } from 'react-i18next';

import IncomeRow from '@/components/service/income/IncomeRow';
import EmptyState from '@/components/ui/EmptyState';
import LongList from '@/components/ui/LongList';
import { usePayments } from '@/hooks/useHolder';

export default function PaymentsSegment() {
  const { t } = useTranslation();

  return (
    <LongList
      query={usePayments()}
      getKey={({ source, id }) => `${source}:${id}`}
      empty={<EmptyState icon="coins" message={t('holder.noPayments')} />}
      renderItem={(payment) => <IncomeRow entry={createPaidEntry(payment)} />}
    />
  );
}

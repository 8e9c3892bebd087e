import { useTranslation } from 'react-i18next';

import IncomeCalendar from '@/components/service/income/IncomeCalendar';
import ConsentRequest from '@/components/service/wealth/ConsentRequest';
import ListSkeleton from '@/components/ui/ListSkeleton';
import QueryBody from '@/components/ui/QueryBody';
import Screen from '@/components/ui/Screen';
import { useIncome } from '@/hooks/useWealth';

export default function IncomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('services.income.name')} isRefreshable isMemberOnly>
      <QueryBody query={useIncome()} skeleton={<ListSkeleton heroHeight={180} />}>
        {(entries) => (entries ? <IncomeCalendar entries={entries} /> : <ConsentRequest />)}
      </QueryBody>
    </Screen>
  );
}

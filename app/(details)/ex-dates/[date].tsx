import { CalendarDateSchema } from '@tonkla/domain/schemas/common';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import CalendarPanel from '@/components/market/calendar/CalendarPanel';
import Screen from '@/components/ui/Screen';

export default function ExDatesScreen() {
  const { t } = useTranslation();
  const { data: date } = CalendarDateSchema.safeParse(useLocalSearchParams().date);
  return (
    <Screen title={t('calendar.title')} isRefreshable isMemberOnly>
      <CalendarPanel initialDate={date} startsWithWatchlist />
    </Screen>
  );
}

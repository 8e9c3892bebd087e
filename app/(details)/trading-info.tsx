import { useTranslation } from 'react-i18next';

import TradingInformation from '@/components/market/calendar/TradingInformation';
import QueryScreen from '@/components/ui/QueryScreen';
import { useTradingSchedule } from '@/hooks/useMarket';

export default function TradingInfoScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('tradingInfo.title')} query={useTradingSchedule({ isBackground: false })}>
      {(schedule) => <TradingInformation schedule={schedule} />}
    </QueryScreen>
  );
}

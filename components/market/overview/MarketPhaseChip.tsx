import { getMarketStatus } from '@tonkla/domain/tradingCalendar';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import { useTradingSchedule } from '@/hooks/useMarket';
import { useNow } from '@/hooks/useNow';

export default function MarketPhaseChip() {
  const { t } = useTranslation();
  const now = useNow();
  const schedule = useTradingSchedule().data;
  if (!schedule) return null;
  const { open, phase } = getMarketStatus(schedule, now);
  return <Chip tone={open ? 'up' : 'neutral'} label={t(`market.phases.${phase}`)} />;
}

import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern, formatDateTime, formatWeekday } from '@tonkla/domain/dateFormat';
import type { TradingSchedule } from '@tonkla/domain/schemas/market';
import { getMarketStatus, summarizeWeeklyHours } from '@tonkla/domain/tradingCalendar';
import { useTranslation } from 'react-i18next';

import DetailRow from '@/components/ui/DetailRow';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import RowGroup from '@/components/ui/RowGroup';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';

interface TradingInformationProps {
  schedule: TradingSchedule;
}

export default function TradingInformation({ schedule }: TradingInformationProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { open, phase, nextChangeAt } = getMarketStatus(schedule, now);
  const comingHolidays = schedule.holidays.filter((holiday) => holiday.date >= getBangkokDate(now));
  const nextChange = nextChangeAt
    ? t(open ? 'tradingInfo.closesAt' : 'tradingInfo.opensAt', { time: formatDateTime(nextChangeAt, language) })
    : undefined;

  return (
    <>
      <Notice icon="clock" tone={open ? 'up' : 'neutral'} title={t(`market.phases.${phase}`)} detail={nextChange} />
      <RowGroup title={t('tradingInfo.hours')}>
        {summarizeWeeklyHours(schedule.sessions).map(({ firstWeekday, lastWeekday, hours }) => (
          <DetailRow
            key={firstWeekday}
            label={[...new Set([firstWeekday, lastWeekday])]
              .map((weekday) => formatWeekday(weekday, 'EEEE', language))
              .join(' – ')}
            value={hours.join('\n')}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('tradingInfo.holidays')}>
        {comingHolidays.map(({ date, description }) => (
          <ListRow key={date} title={formatDatePattern(date, 'EEEE d MMMM yyyy', language)} subtitle={description} />
        ))}
        {comingHolidays.length === 0 && <ListRow title={t('tradingInfo.noHolidays')} />}
      </RowGroup>
    </>
  );
}

import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatDatePattern, formatDateTime, formatWeekday } from '@tonkla/domain/dateFormat';
import { groupBy } from '@tonkla/domain/groupBy';
import type { TradingSchedule } from '@tonkla/domain/schemas/market';
import { getMarketStatus } from '@tonkla/domain/tradingCalendar';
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
  const sessionsByWeekday = groupBy(schedule.sessions, (session) => session.weekday);
  const comingHolidays = schedule.holidays.filter((holiday) => holiday.date >= getBangkokDate(now));
  const nextChange = nextChangeAt
    ? t(open ? 'tradingInfo.closesAt' : 'tradingInfo.opensAt', { time: formatDateTime(nextChangeAt, language) })
    : undefined;

  return (
    <>
      <Notice icon="clock" tone={open ? 'up' : 'neutral'} title={t(`market.phases.${phase}`)} detail={nextChange} />
      <RowGroup title={t('tradingInfo.hours')}>
        {[...sessionsByWeekday].map(([weekday, sessions]) => (
          <DetailRow
            key={weekday}
            label={formatWeekday(weekday, 'EEEE', language)}
            value={sessions.map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`).join(', ')}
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

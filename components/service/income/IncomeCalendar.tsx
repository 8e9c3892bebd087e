import { getCalendarYear, getBangkokDate, getMonthStart } from '@tonkla/domain/bangkokTime';
import { TAX_RULES } from '@tonkla/domain/dividendTax';
import { groupBy } from '@tonkla/domain/groupBy';
import { sumNetIncome } from '@tonkla/domain/income';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { IncomeEntry, IncomeStatus } from '@tonkla/domain/schemas/holder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HideAmountsButton from '@/components/me/HideAmountsButton';
import YearSegments from '@/components/service/YearSegments';
import AmountHero from '@/components/ui/AmountHero';
import Caption from '@/components/ui/Caption';
import EmptyState from '@/components/ui/EmptyState';
import HeroPill from '@/components/ui/HeroPill';
import LongList from '@/components/ui/LongList';
import { useNow } from '@/hooks/useNow';
import { createLoadedResource } from '@/hooks/useResource';
import { useAmountMask } from '@/hooks/useSettings';
import { openMarketSegment } from '@/utils/navigation';

import IncomeMonth from './IncomeMonth';
import MonthlyBars from './MonthlyBars';

interface IncomeCalendarProps {
  entries: IncomeEntry[];
}

export default function IncomeCalendar({ entries }: IncomeCalendarProps) {
  const { t } = useTranslation();
  const maskAmount = useAmountMask();
  const currentMonth = getMonthStart(getBangkokDate(useNow()));
  const currentYear = getCalendarYear(currentMonth);
  const [year, setYear] = useState(Math.min(currentYear, getCalendarYear(entries.at(-1)?.date ?? currentMonth)));

  const entriesByYear = groupBy(entries, (entry) => getCalendarYear(entry.date));
  const years = [...new Set([currentYear, ...entriesByYear.keys()])].sort((left, right) => right - left);
  const yearEntries = entriesByYear.get(year) ?? [];
  const entriesByMonth = groupBy(yearEntries, (entry) => getMonthStart(entry.date));
  const formatTotal = (status: IncomeStatus): string => maskAmount(formatBaht(sumNetIncome(yearEntries, status)));

  // What comes next is on top, and past months follow from the most recent.
  const months = [...entriesByMonth];
  const orderedMonths = [
    ...months.filter(([month]) => month >= currentMonth),
    ...months.filter(([month]) => month < currentMonth).reverse(),
  ];

  return (
    <LongList
      layout="cards"
      query={createLoadedResource(orderedMonths)}
      getKey={([month]) => month}
      renderItem={([month, monthEntries]) => <IncomeMonth month={month} entries={monthEntries} />}
      header={
        <>
          <YearSegments values={years} selected={year} onSelect={setYear} />
          <AmountHero label={t('income.received')} amount={formatTotal('paid')} actions={<HideAmountsButton />}>
            {yearEntries.some((entry) => entry.status === 'estimate') && (
              <HeroPill label={t('income.expected', { amount: formatTotal('estimate') })} />
            )}
            <MonthlyBars year={year} entriesByMonth={entriesByMonth} />
          </AmountHero>
        </>
      }
      empty={
        <EmptyState
          icon="coins"
          message={t('income.empty')}
          actionLabel={t('calendar.title')}
          onAction={() => openMarketSegment('calendar')}
        />
      }
      footer={
        yearEntries.some((entry) => entry.status !== 'paid') && (
          <Caption>{t('income.note', { rate: TAX_RULES.dividendWithholdingPercent })}</Caption>
        )
      }
    />
  );
}

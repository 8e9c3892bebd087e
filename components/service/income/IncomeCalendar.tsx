import { getCalendarYear, getBangkokDate, getMonthStart } from '@tonkla/domain/bangkokTime';
import { TAX_RULES } from '@tonkla/domain/dividendTax';
import { groupBy } from '@tonkla/domain/groupBy';
import { sumNetIncome } from '@tonkla/domain/income';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { IncomeEntry } from '@tonkla/domain/schemas/holder';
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

import IncomeMonth from './IncomeMonth';

interface IncomeCalendarProps {
  entries: IncomeEntry[];
}

export default function IncomeCalendar({ entries }: IncomeCalendarProps) {
  const { t } = useTranslation();
  const maskAmount = useAmountMask();
  const currentYear = getCalendarYear(getBangkokDate(useNow()));
  const [year, setYear] = useState(currentYear);

  const entriesByYear = groupBy(entries, (entry) => getCalendarYear(entry.date));
  const years = [...new Set([currentYear, ...entriesByYear.keys()])].sort((left, right) => right - left);
  const yearEntries = entriesByYear.get(year) ?? [];
  const formatTotal = (isEstimate: boolean): string =>
    maskAmount(formatBaht(sumNetIncome(yearEntries.filter((entry) => entry.isEstimate === isEstimate))));

  return (
    <LongList
      layout="cards"
      query={createLoadedResource([...groupBy(yearEntries, (entry) => getMonthStart(entry.date))])}
      getKey={([month]) => month}
      renderItem={([month, monthEntries]) => <IncomeMonth month={month} entries={monthEntries} />}
      header={
        <>
          <YearSegments values={years} selected={year} onSelect={setYear} />
          <AmountHero label={t('income.received')} amount={formatTotal(false)} actions={<HideAmountsButton />}>
            <HeroPill label={t('income.expected', { amount: formatTotal(true) })} />
          </AmountHero>
        </>
      }
      empty={<EmptyState icon="coins" message={t('income.empty')} />}
      footer={<Caption>{t('income.note', { rate: TAX_RULES.dividendWithholdingPercent })}</Caption>}
    />
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import IncomeRow from '@/components/service/income/IncomeRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import { useIncome } from '@/hooks/useWealth';

const PREVIEW_COUNT = 4;

interface HoldingIncomeProps {
  symbol: string;
}

export default function HoldingIncome({ symbol }: HoldingIncomeProps) {
  const { t } = useTranslation();
  const entries = useIncome().data?.filter((entry) => entry.symbol === symbol) ?? [];
  if (entries.length === 0) return null;

  return (
    <Section title={t('income.ofSecurity', { symbol })} onAction={() => router.push('/income')}>
      <RowGroup>
        {entries
          .slice(-PREVIEW_COUNT)
          .reverse()
          .map((entry) => (
            <IncomeRow key={entry.id} entry={entry} />
          ))}
      </RowGroup>
    </Section>
  );
}

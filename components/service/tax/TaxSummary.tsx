import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatYear } from '@tonkla/domain/dateFormat';
import { getCurrentTaxYear, summarizeDividendsByYear, TAX_RULES } from '@tonkla/domain/dividendTax';
import { formatBaht } from '@tonkla/domain/numberFormat';
import type { BenefitPayment } from '@tonkla/domain/schemas/holder';
import type Big from 'big.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import HideAmountsButton from '@/components/me/HideAmountsButton';
import YearSegments from '@/components/service/YearSegments';
import AmountHero from '@/components/ui/AmountHero';
import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import Column from '@/components/ui/Column';
import EmptyState from '@/components/ui/EmptyState';
import FigureCard from '@/components/ui/FigureCard';
import FigureRow from '@/components/ui/FigureRow';
import Grid from '@/components/ui/Grid';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import { useAmountMask, useLanguage } from '@/hooks/useSettings';
import { describeUnknownRate } from '@/utils/taxReport';

import DeclarationEstimate from './DeclarationEstimate';
import TaxExportButtons from './TaxExportButtons';

interface TaxSummaryProps {
  payments: BenefitPayment[];
}

export default function TaxSummary({ payments }: TaxSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const maskAmount = useAmountMask();
  const [chosenYear, setChosenYear] = useState(() => getCurrentTaxYear(getBangkokDate(new Date())));
  const summaries = useMemo(() => summarizeDividendsByYear(payments), [payments]);
  const summary = summaries.find(({ year }) => year === chosenYear) ?? summaries[0];
  if (!summary) return <EmptyState icon="tax" message={t('tax.empty')} />;

  const formatFigure = (amount: Big): string => maskAmount(formatBaht(amount));
  return (
    <>
      <Column gap="md">
        <YearSegments values={summaries.map(({ year }) => year)} selected={summary.year} onSelect={setChosenYear} />
        <AmountHero
          label={t('tax.grossOfYear', { year: formatYear(summary.year, language) })}
          amount={formatFigure(summary.total.gross)}
          actions={<HideAmountsButton />}
        />
        <Grid>
          <FigureCard
            icon="tax"
            tone="info"
            label={t('tax.withheld')}
            value={formatFigure(summary.total.taxWithheld)}
          />
          <FigureCard icon="coins" tone="up" label={t('tax.credit')} value={formatFigure(summary.total.taxCredit)} />
        </Grid>
      </Column>
      <DeclarationEstimate dividends={summary.total} />
      <Section title={t('tax.bySecurity')}>
        <RowGroup>
          {summary.securities.map(({ symbol, gross, taxWithheld, taxCredit, hasUnknownRate }) => (
            <FigureRow
              key={symbol}
              title={symbol}
              value={formatFigure(gross)}
              lines={[
                { label: t('tax.withheld'), value: formatFigure(taxWithheld) },
                { label: t('tax.credit'), value: formatFigure(taxCredit) },
              ]}
            >
              {hasUnknownRate && <Chip tone="warning" icon="warning" label={describeUnknownRate(taxCredit, t)} />}
            </FigureRow>
          ))}
        </RowGroup>
      </Section>
      <TaxExportButtons summary={summary} />
      <Caption>{t('tax.disclaimer', { year: formatYear(TAX_RULES.year, language) })}</Caption>
    </>
  );
}

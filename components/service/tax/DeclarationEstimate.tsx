import { calculateDeclarationBenefit, type DividendTotals } from '@tonkla/domain/dividendTax';
import { formatBaht, getDirection } from '@tonkla/domain/numberFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '@/components/ui/Notice';
import NumberField, { parseFieldNumber } from '@/components/ui/NumberField';
import Section from '@/components/ui/Section';
import { useAmountMask, useSetting } from '@/hooks/useSettings';

interface DeclarationEstimateProps {
  dividends: DividendTotals;
}

/** The income typed here lives only in this component's state. */
export default function DeclarationEstimate({ dividends }: DeclarationEstimateProps) {
  const { t } = useTranslation();
  const maskAmount = useAmountMask();
  const [areAmountsHidden] = useSetting('areAmountsHidden');
  const [incomeText, setIncomeText] = useState('');
  const otherIncome = parseFieldNumber(incomeText, true);
  const benefit = otherIncome && calculateDeclarationBenefit(dividends, otherIncome);
  const direction = getDirection(benefit);

  return (
    <Section title={t('tax.question')}>
      <NumberField
        allowsZero
        isMasked={areAmountsHidden}
        label={t('tax.otherIncome')}
        hint={t('tax.otherIncomeHint')}
        unit={t('units.baht')}
        value={incomeText}
        onChangeText={setIncomeText}
      />
      {benefit && (
        <Notice
          tone={direction}
          icon="tax"
          title={t(`tax.verdicts.${direction}`, { amount: maskAmount(formatBaht(benefit.abs())) })}
        />
      )}
    </Section>
  );
}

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
  const [allowanceText, setAllowanceText] = useState('0');

  const otherIncome = parseFieldNumber(incomeText, true);
  const hasNoOtherIncome = otherIncome?.eq(0);
  const netIncome = hasNoOtherIncome ? parseFieldNumber(allowanceText, true)?.neg() : otherIncome;
  const benefit = netIncome && calculateDeclarationBenefit(dividends, netIncome);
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
      {hasNoOtherIncome && (
        <NumberField
          allowsZero
          isMasked={areAmountsHidden}
          label={t('tax.unusedAllowances')}
          hint={t('tax.unusedAllowancesHint')}
          unit={t('units.baht')}
          value={allowanceText}
          onChangeText={setAllowanceText}
        />
      )}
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

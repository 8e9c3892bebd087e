import { calculateDividendYield } from '@tonkla/domain/calculators';
import { formatExact, formatPercent } from '@tonkla/domain/numberFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AmountHero from '@/components/ui/AmountHero';
import Column from '@/components/ui/Column';
import HeroPill from '@/components/ui/HeroPill';
import NumberField, { parseFieldNumber } from '@/components/ui/NumberField';

export default function DividendYieldCalculator() {
  const { t } = useTranslation();
  const [amountText, setAmountText] = useState('');
  const [frequencyText, setFrequencyText] = useState('1');
  const [priceText, setPriceText] = useState('');
  const [amount, frequency, price] = [amountText, frequencyText, priceText].map((text) => parseFieldNumber(text));
  const dividendYield = amount && frequency && price && calculateDividendYield(amount, frequency, price);

  return (
    <>
      <AmountHero label={t('tools.annualYield')} amount={formatPercent(dividendYield)}>
        <HeroPill
          label={
            dividendYield
              ? t('tools.annualDividend', { amount: formatExact(amount.times(frequency), 2) })
              : t('tools.fillAllFields')
          }
        />
      </AmountHero>
      <Column gap="card">
        <NumberField
          label={t('tools.dividendPerShare')}
          unit={t('units.baht')}
          value={amountText}
          onChangeText={setAmountText}
        />
        <NumberField label={t('tools.paymentsPerYear')} value={frequencyText} onChangeText={setFrequencyText} />
        <NumberField
          label={t('tools.sharePrice')}
          unit={t('units.baht')}
          value={priceText}
          onChangeText={setPriceText}
        />
      </Column>
    </>
  );
}

import { convertCurrency } from '@tonkla/domain/calculators';
import { formatDatePattern } from '@tonkla/domain/dateFormat';
import { MISSING_FIGURE, formatAmount, formatExact } from '@tonkla/domain/numberFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AmountHero from '@/components/ui/AmountHero';
import Button from '@/components/ui/Button';
import Column from '@/components/ui/Column';
import Grid from '@/components/ui/Grid';
import HeroPill from '@/components/ui/HeroPill';
import NumberField, { parseFieldNumber } from '@/components/ui/NumberField';
import QueryView from '@/components/ui/QueryView';
import SelectField from '@/components/ui/SelectField';
import Skeleton from '@/components/ui/Skeleton';
import Text from '@/components/ui/Text';
import { useCurrencies, useFxRate } from '@/hooks/useFx';
import { useLanguage } from '@/hooks/useSettings';

const MIN_RATE_DECIMAL_PLACES = 4;

export default function CurrencyConverter() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [amountText, setAmountText] = useState('100');
  const [{ base, quote }, setPair] = useState({ base: 'USD', quote: 'THB' });
  const currencies = [...new Set([...useCurrencies(), base, quote])];
  const fxRate = useFxRate({ base, quote });
  const amount = parseFieldNumber(amountText);

  return (
    <>
      <QueryView query={fxRate} skeleton={<Skeleton height={184} />}>
        {({ rate, date }) => (
          <AmountHero
            label={t('tools.convertedAmount')}
            amount={amount ? `${formatAmount(convertCurrency(amount, rate))} ${quote}` : MISSING_FIGURE}
          >
            <Text color="onHero">{`1 ${base} = ${formatExact(rate, MIN_RATE_DECIMAL_PLACES)} ${quote}`}</Text>
            <HeroPill label={t('tools.rateDate', { date: formatDatePattern(date, 'd MMMM yyyy', language) })} />
          </AmountHero>
        )}
      </QueryView>
      <Column gap="card">
        <NumberField label={t('tools.amount')} unit={base} value={amountText} onChangeText={setAmountText} />
        <Grid>
          <SelectField
            label={t('tools.fromCurrency')}
            values={currencies}
            selected={base}
            getLabel={String}
            onSelect={(currency) => setPair({ base: currency, quote })}
          />
          <SelectField
            label={t('tools.toCurrency')}
            values={currencies}
            selected={quote}
            getLabel={String}
            onSelect={(currency) => setPair({ base, quote: currency })}
          />
        </Grid>
        <Button
          variant="secondary"
          icon="repeat"
          label={t('tools.swapCurrencies')}
          onPress={() => setPair({ base: quote, quote: base })}
        />
      </Column>
    </>
  );
}

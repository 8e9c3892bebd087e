import { isTargetReached } from '@tonkla/domain/priceAlerts';
import type { Quote } from '@tonkla/domain/schemas/market';
import { ALERT_DIRECTIONS, type AlertDirection } from '@tonkla/domain/schemas/priceAlerts';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LastPrice from '@/components/market/security/LastPrice';
import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import NumberField, { parseFieldNumber } from '@/components/ui/NumberField';
import OnlineButton from '@/components/ui/OnlineButton';
import Toggle from '@/components/ui/Toggle';
import { useCreatePriceAlert } from '@/hooks/usePriceAlerts';
import { useServices } from '@/services/context';

const MAX_DECIMAL_COUNT = 2;

interface PriceAlertFormProps {
  symbol: string;
  quote: Quote | null;
}

export default function PriceAlertForm({ symbol, quote }: PriceAlertFormProps) {
  const { t } = useTranslation();
  const { push } = useServices().platform;
  const navigation = useNavigation();
  const creation = useCreatePriceAlert();
  const [chosenDirection, setChosenDirection] = useState<AlertDirection>();
  const [priceText, setPriceText] = useState('');
  const price = parseFieldNumber(priceText);
  const direction = chosenDirection ?? (quote && price?.lt(quote.last) ? 'below' : 'above');
  const hasExcessDecimals = price !== null && !price.round(MAX_DECIMAL_COUNT).eq(price);
  const isAlreadyReached = price !== null && quote !== null && isTargetReached(direction, price, quote.last);

  function showAlerts(): void {
    if (navigation.isFocused()) router.dismissTo('/price-alerts');
  }

  function createAlert(): void {
    if (price) creation.run({ symbol, direction, price: price.toNumber() }, showAlerts);
  }

  return (
    <Column gap="card">
      <LastPrice quote={quote} />
      <Toggle
        label={t('priceAlerts.condition')}
        values={ALERT_DIRECTIONS}
        selected={direction}
        getLabel={(value) => t(`priceAlerts.directions.${value}`)}
        onSelect={setChosenDirection}
      />
      <NumberField
        label={t('priceAlerts.target')}
        unit={t('units.baht')}
        hint={t(push ? 'priceAlerts.firesOnce' : 'priceAlerts.appearsInInbox')}
        error={hasExcessDecimals ? t('priceAlerts.tooManyDecimals', { limit: MAX_DECIMAL_COUNT }) : undefined}
        value={priceText}
        onChangeText={setPriceText}
      />
      {isAlreadyReached && (
        <Notice tone="warning" icon="warning" title={t(`priceAlerts.alreadyReached.${direction}`)} />
      )}
      <OnlineButton
        label={t('priceAlerts.create')}
        isDisabled={!price || hasExcessDecimals || isAlreadyReached}
        isBusy={creation.isPending}
        onPress={createAlert}
      />
    </Column>
  );
}

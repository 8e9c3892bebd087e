import { useTranslation } from 'react-i18next';

import CurrencyConverter from '@/components/service/tools/CurrencyConverter';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function CurrencyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('services.currency.name')} isRefreshable>
      <CurrencyConverter />
    </ScrollScreen>
  );
}

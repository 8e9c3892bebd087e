import { useTranslation } from 'react-i18next';

import DividendYieldCalculator from '@/components/service/tools/DividendYieldCalculator';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function DividendYieldScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('services.dividendYield.name')}>
      <DividendYieldCalculator />
    </ScrollScreen>
  );
}

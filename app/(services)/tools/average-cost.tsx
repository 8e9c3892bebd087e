import { useTranslation } from 'react-i18next';

import AverageCostCalculator from '@/components/service/tools/AverageCostCalculator';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function AverageCostScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('services.averageCost.name')}>
      <AverageCostCalculator />
    </ScrollScreen>
  );
}

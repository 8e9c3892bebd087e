import { useTranslation } from 'react-i18next';

import WifiGuide from '@/components/more/WifiGuide';
import ScrollScreen from '@/components/ui/ScrollScreen';

export default function WifiScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('wifi.title')}>
      <WifiGuide />
    </ScrollScreen>
  );
}

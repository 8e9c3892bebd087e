import { useTranslation } from 'react-i18next';

import TabScreen from '@/components/app/TabScreen';
import WatchFeed from '@/components/watch/WatchFeed';

export default function WatchScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.watch')} isRefreshable>
      <WatchFeed />
    </TabScreen>
  );
}

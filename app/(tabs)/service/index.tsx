import { useTranslation } from 'react-i18next';

import TabScreen from '@/components/app/TabScreen';
import ServiceCatalogue from '@/components/service/ServiceCatalogue';
import ScrollBody from '@/components/ui/ScrollBody';

export default function ServiceScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.service')}>
      <ScrollBody>
        <ServiceCatalogue />
      </ScrollBody>
    </TabScreen>
  );
}

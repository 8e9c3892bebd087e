import { useTranslation } from 'react-i18next';

import DataDownload from '@/components/more/privacy/DataDownload';
import DeviceRow from '@/components/more/privacy/DeviceRow';
import PrivacySwitches from '@/components/more/privacy/PrivacySwitches';
import PreviewSection from '@/components/ui/PreviewSection';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useDevices } from '@/hooks/useAccount';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('privacy.title')} isRefreshable isMemberOnly>
      <PrivacySwitches />
      <PreviewSection
        title={t('privacy.devices')}
        query={useDevices()}
        empty={null}
        renderItem={(device) => <DeviceRow key={device.id} device={device} />}
      />
      <DataDownload />
    </ScrollScreen>
  );
}

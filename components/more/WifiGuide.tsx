import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import AmountHero from '@/components/ui/AmountHero';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import ListRow from '@/components/ui/ListRow';
import Notice from '@/components/ui/Notice';
import QueryView from '@/components/ui/QueryView';
import RowGroup from '@/components/ui/RowGroup';
import Skeleton from '@/components/ui/Skeleton';
import { useDirectory } from '@/hooks/useDirectory';
import { useServices } from '@/services/context';

export default function WifiGuide() {
  const { t } = useTranslation();
  const { platform, showError } = useServices();
  const directory = useDirectory();
  const steps = [
    t(Platform.OS === 'ios' ? 'wifi.openOnIos' : 'wifi.openOnAndroid'),
    t('wifi.chooseNetwork'),
    t('wifi.acceptTerms'),
  ];
  return (
    <>
      <QueryView query={directory} skeleton={<Skeleton height={120} />}>
        {({ wifiNetworkName }) =>
          wifiNetworkName ? (
            <AmountHero label={t('wifi.networkName')} amount={wifiNetworkName} />
          ) : (
            <Notice icon="wifi" title={t('wifi.askForName')} />
          )
        }
      </QueryView>
      <RowGroup>
        {steps.map((step, index) => (
          <ListRow key={step} leading={<Avatar name={String(index + 1)} />} title={step} />
        ))}
      </RowGroup>
      <Column gap="sm">
        <Button
          icon="wifi"
          label={t('wifi.openSettings')}
          onPress={() => platform.links.openWifiSettings().catch(showError)}
        />
        <Caption align="center">{t('wifi.note')}</Caption>
      </Column>
    </>
  );
}

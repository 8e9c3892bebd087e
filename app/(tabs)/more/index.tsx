import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import TabScreen from '@/components/app/TabScreen';
import AccountCard from '@/components/more/AccountCard';
import AppearanceSettings from '@/components/more/AppearanceSettings';
import MoreMenu from '@/components/more/MoreMenu';
import SignOutButton from '@/components/more/SignOutButton';
import Caption from '@/components/ui/Caption';
import ScrollBody from '@/components/ui/ScrollBody';

export default function MoreScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.more')}>
      <ScrollBody>
        <AccountCard />
        <AppearanceSettings />
        <MoreMenu />
        <SignOutButton />
        <Caption align="center">{t('more.version', { version: Constants.expoConfig?.version })}</Caption>
      </ScrollBody>
    </TabScreen>
  );
}

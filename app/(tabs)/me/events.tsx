import { useTranslation } from 'react-i18next';

import EmptyRegistrations from '@/components/me/EmptyRegistrations';
import RegistrationRow from '@/components/me/RegistrationRow';
import LongList from '@/components/ui/LongList';
import Screen from '@/components/ui/Screen';
import { useRegistrations } from '@/hooks/useEvents';

export default function MyEventsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.events')} isRefreshable isMemberOnly>
      <LongList
        query={useRegistrations()}
        getKey={(registration) => registration.id}
        renderItem={(registration) => <RegistrationRow registration={registration} />}
        empty={<EmptyRegistrations />}
      />
    </Screen>
  );
}

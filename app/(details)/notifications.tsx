import { useTranslation } from 'react-i18next';

import InboxList from '@/components/notifications/InboxList';
import Screen from '@/components/ui/Screen';

export default function InboxScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.title')} isRefreshable isMemberOnly>
      <InboxList />
    </Screen>
  );
}

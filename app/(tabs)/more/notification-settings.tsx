import { useTranslation } from 'react-i18next';

import NotificationSettings from '@/components/notifications/NotificationSettings';
import QueryScreen from '@/components/ui/QueryScreen';
import { useNotificationPrefs } from '@/hooks/useNotifications';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('notifications.settings')} query={useNotificationPrefs({ isBackground: false })} isMemberOnly>
      {(prefs) => <NotificationSettings prefs={prefs} />}
    </QueryScreen>
  );
}

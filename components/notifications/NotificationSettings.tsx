import type { NotificationPrefs } from '@tonkla/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import RowGroup from '@/components/ui/RowGroup';
import { useNotificationPermission, useNotificationPrompt } from '@/hooks/useNotificationPermission';
import { useServices } from '@/services/context';

import CategorySwitch from './CategorySwitch';

interface NotificationSettingsProps {
  prefs: NotificationPrefs;
}

export default function NotificationSettings({ prefs }: NotificationSettingsProps) {
  const { t } = useTranslation();
  const { platform, showError } = useServices();
  const permission = useNotificationPermission();
  const askForNotifications = useNotificationPrompt();
  return (
    <>
      {permission !== undefined && permission !== 'granted' && (
        <Column gap="md">
          <Notice
            tone="warning"
            icon="bell"
            title={t('notifications.permissionOff')}
            detail={t('notifications.inboxStillWorks')}
          />
          {permission === 'denied' ? (
            <Button
              label={t('notifications.enableInSettings')}
              onPress={() => platform.links.openAppSettings().catch(showError)}
            />
          ) : (
            <Button label={t('notifications.allow')} onPress={askForNotifications} />
          )}
        </Column>
      )}
      <RowGroup>
        {prefs.map((pref) => (
          <CategorySwitch key={pref.category} {...pref} isPermissionDenied={permission === 'denied'} />
        ))}
      </RowGroup>
      <Caption>{t('notifications.alwaysSent')}</Caption>
    </>
  );
}

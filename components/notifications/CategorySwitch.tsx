import type { NotificationCategory } from '@tonkla/domain/schemas/notifications';
import { useTranslation } from 'react-i18next';

import OfflineGuard from '@/components/ui/OfflineGuard';
import SwitchRow from '@/components/ui/SwitchRow';
import { useNotificationPrompt } from '@/hooks/useNotificationPermission';
import { useSaveNotificationPrefs } from '@/hooks/useNotifications';

import { NOTIFICATION_APPEARANCES } from './appearances';

interface CategorySwitchProps {
  category: NotificationCategory;
  enabled: boolean;
  isPermissionDenied: boolean;
}

export default function CategorySwitch({ category, enabled, isPermissionDenied }: CategorySwitchProps) {
  const { t } = useTranslation();
  const save = useSaveNotificationPrefs();
  const askForNotifications = useNotificationPrompt();

  function handleChange(isEnabled: boolean): void {
    save.run([{ category, enabled: isEnabled }]);
    if (isEnabled) askForNotifications();
  }

  return (
    <OfflineGuard>
      {(isOffline) => (
        <SwitchRow
          icon={NOTIFICATION_APPEARANCES[category].icon}
          title={t(`notifications.categories.${category}.name`)}
          subtitle={t(
            isPermissionDenied ? 'notifications.enableInSettings' : `notifications.categories.${category}.description`,
          )}
          value={save.pendingInput?.[0]?.enabled ?? enabled}
          isDisabled={isOffline}
          onChange={handleChange}
        />
      )}
    </OfflineGuard>
  );
}

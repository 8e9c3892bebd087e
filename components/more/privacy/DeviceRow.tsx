import { formatTimeOrDate } from '@tonkla/domain/dateFormat';
import type { Device } from '@tonkla/domain/schemas/account';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import ListRow from '@/components/ui/ListRow';
import OnlineButton from '@/components/ui/OnlineButton';
import { useSignOutDevice } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';

interface DeviceRowProps {
  device: Device;
}

export default function DeviceRow({ device }: DeviceRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const signOut = useSignOutDevice();
  return (
    <ListRow
      icon="phone"
      tone="info"
      title={device.name ?? t('privacy.unknownDevice')}
      subtitle={t('privacy.lastActive', { time: formatTimeOrDate(device.lastActiveAt, now, language) })}
      trailing={
        device.isCurrent ? (
          <Chip tone="up" label={t('privacy.thisDevice')} />
        ) : (
          <OnlineButton
            isCompact
            variant="danger"
            label={t('auth.signOut')}
            isBusy={signOut.isPending}
            onPress={() => signOut.run(device.id)}
          />
        )
      }
    />
  );
}

import { formatDateTime } from '@tonkla/domain/dateFormat';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import Notice from '@/components/ui/Notice';
import OnlineButton from '@/components/ui/OnlineButton';
import { useUser, useWithdrawDeletion } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useSettings';

export default function PendingDeletionNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const requestedAt = useUser().data?.deletionRequestedAt;
  const withdraw = useWithdrawDeletion();
  if (!requestedAt) return null;
  return (
    <Column gap="md">
      <Notice
        tone="warning"
        icon="delete"
        title={t('deletion.pending')}
        detail={t('deletion.pendingSince', { time: formatDateTime(requestedAt, language) })}
      />
      <OnlineButton label={t('deletion.withdraw')} isBusy={withdraw.isPending} onPress={withdraw.run} />
    </Column>
  );
}

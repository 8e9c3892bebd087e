import { useTranslation } from 'react-i18next';

import PendingDeletionNotice from '@/components/me/PendingDeletionNotice';
import Confirmation from '@/components/ui/Confirmation';
import ListRow from '@/components/ui/ListRow';
import OnlineButton from '@/components/ui/OnlineButton';
import RowGroup from '@/components/ui/RowGroup';
import { useRequestDeletion, useUser } from '@/hooks/useAccount';

const CONSEQUENCES = [
  { key: 'immediate', icon: 'signOut', tone: 'warning' },
  { key: 'later', icon: 'delete', tone: 'down' },
  { key: 'unaffected', icon: 'shield', tone: 'up' },
] as const;

export default function DeletionRequestPanel() {
  const { t } = useTranslation();
  const deletion = useRequestDeletion();
  const isRequested = Boolean(useUser().data?.deletionRequestedAt);
  return (
    <>
      <PendingDeletionNotice />
      <RowGroup>
        {CONSEQUENCES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`deletion.consequences.${key}.title`)}
            subtitle={t(`deletion.consequences.${key}.detail`)}
          />
        ))}
      </RowGroup>
      {!isRequested && (
        <Confirmation
          isDestructive
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          onConfirm={deletion.run}
        >
          {(askForConfirmation) => (
            <OnlineButton
              variant="danger"
              label={t('deletion.title')}
              isBusy={deletion.isPending}
              onPress={askForConfirmation}
            />
          )}
        </Confirmation>
      )}
    </>
  );
}

import { formatDateTime } from '@tonkla/domain/dateFormat';
import { canCancel, getCancellationDeadline } from '@tonkla/domain/events';
import type { Registration } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import Caption from '@/components/ui/Caption';
import Column from '@/components/ui/Column';
import Confirmation from '@/components/ui/Confirmation';
import OnlineButton from '@/components/ui/OnlineButton';
import { useCancelRegistration } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/hooks/useSettings';

interface CancelButtonProps {
  registration: Registration;
}

/** Stays enabled after the deadline, because only the server's clock counts. */
export default function CancelButton({ registration: { id, state, event } }: CancelButtonProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const cancel = useCancelRegistration();
  const label = t(state === 'waitlisted' ? 'events.leaveWaitlist' : 'events.cancel');
  const isInTime = canCancel(state, event, now);
  const deadline = formatDateTime(getCancellationDeadline(event), language);

  return (
    <Column gap="sm">
      <Confirmation
        isDestructive
        title={label}
        message={isInTime ? t('events.cancelMessage') : t('events.cancelEnded', { time: deadline })}
        confirmLabel={label}
        onConfirm={() => cancel.run(id)}
      >
        {(askForConfirmation) => (
          <OnlineButton variant="danger" label={label} isBusy={cancel.isPending} onPress={askForConfirmation} />
        )}
      </Confirmation>
      {state === 'registered' && (
        <Caption align="center">
          {t(isInTime ? 'events.cancelUntil' : 'events.cancelEnded', { time: deadline })}
        </Caption>
      )}
    </Column>
  );
}

import type { ExchangeEvent } from '@tonkla/domain/schemas/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '@/components/ui/ConfirmDialog';
import OnlineButton from '@/components/ui/OnlineButton';
import { useRegister } from '@/hooks/useEvents';
import { useMemberGuard } from '@/hooks/useSession';
import { openEvent } from '@/utils/navigation';

interface RegisterButtonProps {
  event: ExchangeEvent;
  isCompact?: boolean;
}

/** The server decides whether a seat is left. If none is, the waitlist is offered. */
export default function RegisterButton({ event, isCompact }: RegisterButtonProps) {
  const { t } = useTranslation();
  const guardMember = useMemberGuard();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const register = useRegister(event.id, () => setIsOfferOpen(true));
  if (event.status !== 'open' && event.status !== 'full') return null;

  function requestSeat(): void {
    if (event.status === 'full') setIsOfferOpen(true);
    else register.run({ waitlist: false });
  }

  return (
    <>
      <OnlineButton
        isCompact={isCompact}
        label={t('events.register')}
        isBusy={register.isPending}
        onPress={() =>
          guardMember(requestSeat, {
            title: t('events.finishRegistering', { title: event.title }),
            onPress: () => openEvent(event.id),
          })
        }
      />
      <ConfirmDialog
        isOpen={isOfferOpen}
        title={t('events.fullTitle')}
        message={t('events.waitlistOffer')}
        confirmLabel={t('events.joinWaitlist')}
        onConfirm={() => register.run({ waitlist: true })}
        onClose={() => setIsOfferOpen(false)}
      />
    </>
  );
}

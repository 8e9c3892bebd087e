import type { Registration, RegistrationState } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import type { Tone } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';

const STATE_TONES: Record<RegistrationState, Tone> = {
  registered: 'up',
  waitlisted: 'warning',
  cancelled: 'neutral',
  attended: 'info',
};

interface RegistrationChipProps {
  registration: Registration;
}

export default function RegistrationChip({ registration: { state, waitlistPosition, event } }: RegistrationChipProps) {
  const { t } = useTranslation();
  const hasEnded = useNow() >= new Date(event.endsAt);

  if (hasEnded && (state === 'registered' || state === 'waitlisted')) return <Chip label={t('events.ended')} />;
  return <Chip tone={STATE_TONES[state]} label={t(`events.states.${state}`, { position: waitlistPosition })} />;
}

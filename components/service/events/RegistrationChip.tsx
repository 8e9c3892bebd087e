import type { Registration, RegistrationState } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import Chip from '@/components/ui/Chip';
import type { Tone } from '@/constants/theme';

const STATE_TONES: Record<RegistrationState, Tone> = {
  registered: 'up',
  waitlisted: 'warning',
  cancelled: 'neutral',
  attended: 'info',
};

interface RegistrationChipProps {
  registration: Registration;
}

export default function RegistrationChip({ registration: { state, waitlistPosition } }: RegistrationChipProps) {
  const { t } = useTranslation();
  return <Chip tone={STATE_TONES[state]} label={t(`events.states.${state}`, { position: waitlistPosition })} />;
}

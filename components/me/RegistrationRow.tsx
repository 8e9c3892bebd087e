import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatDateTime } from '@tonkla/domain/dateFormat';
import type { Registration } from '@tonkla/domain/schemas/events';

import RegistrationChip from '@/components/service/events/RegistrationChip';
import DateTile from '@/components/ui/DateTile';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import { useLanguage } from '@/hooks/useSettings';
import { openEvent } from '@/utils/navigation';

interface RegistrationRowProps {
  registration: Registration;
}

export default function RegistrationRow({ registration }: RegistrationRowProps) {
  const language = useLanguage();
  const { event } = registration;
  return (
    <ListRow
      leading={<DateTile date={getBangkokDate(event.startsAt)} />}
      title={event.title}
      subtitle={formatDateTime(event.startsAt, language)}
      lineLimit={2}
      onPress={() => openEvent(event.id)}
    >
      <Row>
        <RegistrationChip registration={registration} />
      </Row>
    </ListRow>
  );
}

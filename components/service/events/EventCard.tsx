import { getBangkokDate } from '@tonkla/domain/bangkokTime';
import { formatTimeRange } from '@tonkla/domain/dateFormat';
import type { ExchangeEvent } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import DateTile from '@/components/ui/DateTile';
import ListRow from '@/components/ui/ListRow';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import { useActiveRegistration } from '@/hooks/useEvents';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';
import { openEvent } from '@/utils/navigation';

import { describeVenue } from './describeVenue';
import RegisterButton from './RegisterButton';
import RegistrationChip from './RegistrationChip';
import SeatsLeft from './SeatsLeft';

interface EventCardProps {
  event: ExchangeEvent;
}

export default function EventCard({ event }: EventCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const registration = useActiveRegistration(event.id);
  return (
    <RowGroup>
      <ListRow
        leading={<DateTile date={getBangkokDate(event.startsAt)} />}
        title={event.title}
        subtitle={`${formatTimeRange(event.startsAt, event.endsAt, language)}\n${describeVenue(event, t)}`}
        onPress={() => openEvent(event.id)}
      />
      <Row isSpread isWrapping style={styles.footer}>
        <SeatsLeft event={event} />
        {registration ? (
          <RegistrationChip registration={registration} />
        ) : (
          <RegisterButton key={event.id} event={event} isCompact />
        )}
      </Row>
    </RowGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  footer: { paddingHorizontal: space.card, paddingVertical: space.md },
}));

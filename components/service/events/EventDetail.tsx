import { formatTimeRange } from '@tonkla/domain/dateFormat';
import type { ExchangeEvent } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import ListRow from '@/components/ui/ListRow';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import { useActiveRegistration } from '@/hooks/useEvents';
import { useNow } from '@/hooks/useNow';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useLanguage } from '@/hooks/useSettings';

import CancelButton from './CancelButton';
import { describeVenue } from './describeVenue';
import RegisterButton from './RegisterButton';
import RegistrationChip from './RegistrationChip';
import SeatsLeft from './SeatsLeft';

interface EventDetailProps {
  event: ExchangeEvent;
}

export default function EventDetail({ event }: EventDetailProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const openLink = useOpenLink();
  const registration = useActiveRegistration(event.id);
  const link = registration?.link;

  // In the last 24 hours nobody is moved up, so a waitlisted member takes a free seat by asking again.
  const canRegister = !registration || (registration.state === 'waitlisted' && event.status === 'open');

  return (
    <>
      <Column gap="sm" align="flex-start">
        {registration && <RegistrationChip registration={registration} />}
        <Text role="heading" aria-level={2} variant="headline">
          {event.title}
        </Text>
      </Column>
      <RowGroup>
        <ListRow icon="calendar" title={formatTimeRange(event.startsAt, event.endsAt, language)} />
        <ListRow
          icon={event.online && !event.location ? 'video' : 'location'}
          tone="info"
          title={describeVenue(event, t)}
        />
        <ListRow icon="people" tone="up" title={t('events.capacity', { count: event.capacity })}>
          <SeatsLeft event={event} />
        </ListRow>
      </RowGroup>
      {canRegister && <RegisterButton event={event} />}
      {typeof link === 'string' && (
        <Button icon="video" label={t('events.joinOnline')} onPress={() => openLink(link)} />
      )}
      {event.agenda !== '' && (
        <Section title={t('events.agenda')}>
          <Card>
            {event.agenda.split(/\n+/).map((line, index) => (
              <Text key={index} selectable>
                {line}
              </Text>
            ))}
          </Card>
        </Section>
      )}
      {registration && registration.state !== 'attended' && now < new Date(event.endsAt) && (
        <CancelButton registration={registration} />
      )}
    </>
  );
}

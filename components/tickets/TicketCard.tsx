import { formatDateTime } from '@tonkla/domain/dateFormat';
import { TICKET_FIELDS, type Ticket, type TicketStatus } from '@tonkla/domain/schemas/tickets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import Card from '@/components/ui/Card';
import Chip from '@/components/ui/Chip';
import Notice from '@/components/ui/Notice';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useLanguage } from '@/hooks/useSettings';
import { openSupportForm } from '@/utils/navigation';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'info',
  inProgress: 'warning',
  completed: 'up',
  rejected: 'down',
};

interface TicketCardProps {
  ticket: Ticket;
}

export default function TicketCard({ ticket }: TicketCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { subject, accountNumber, ...otherDetails } = ticket.details;
  const shownDetails: Ticket['details'] = {
    ...otherDetails,
    accountNumber: accountNumber && `••••${accountNumber.slice(-4)}`,
  };

  return (
    <Card>
      <View>
        <Row isSpread>
          <Text variant="bodyStrong">{subject ?? t(`tickets.types.${ticket.type}`)}</Text>
          <Chip tone={STATUS_TONES[ticket.status]} label={t(`tickets.statuses.${ticket.status}`)} />
        </Row>
        <Caption selectable>
          {ticket.reference} · {formatDateTime(ticket.createdAt, language)}
        </Caption>
      </View>
      {TICKET_FIELDS.filter((field) => shownDetails[field]).map((field) => (
        <View key={field}>
          <Caption>{t(`tickets.fields.${field}`)}</Caption>
          <Text>{shownDetails[field]}</Text>
        </View>
      ))}
      {ticket.reply !== null && ticket.repliedAt !== null && (
        <>
          <Notice
            icon="message"
            title={ticket.reply}
            detail={t('tickets.repliedAt', { time: formatDateTime(ticket.repliedAt, language) })}
          />
          <Button
            isCompact
            variant="text"
            icon="corner-up-left"
            label={t('tickets.followUp')}
            onPress={() => openSupportForm(t('tickets.followUpSubject', { reference: ticket.reference }))}
          />
        </>
      )}
    </Card>
  );
}

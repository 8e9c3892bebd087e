import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_MESSAGE_LENGTH,
  MAX_SUBJECT_LENGTH,
  SupportRequestSchema,
  type SupportRequest,
} from '@tonkla/domain/schemas/tickets';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TicketForm from '@/components/tickets/TicketForm';
import FormField from '@/components/ui/FormField';
import { useCreateSupportRequest } from '@/hooks/useSupport';

interface SupportFormProps {
  initialSubject?: string;
}

export default function SupportForm({ initialSubject = '' }: SupportFormProps) {
  const { t } = useTranslation();
  const form = useForm<SupportRequest>({
    resolver: zodResolver(SupportRequestSchema),
    defaultValues: { subject: initialSubject, message: '' },
  });
  return (
    <TicketForm form={form} submission={useCreateSupportRequest()}>
      <FormField
        control={form.control}
        name="subject"
        label={t('tickets.fields.subject')}
        maxLength={MAX_SUBJECT_LENGTH}
      />
      <FormField
        control={form.control}
        name="message"
        label={t('tickets.fields.message')}
        maxLength={MAX_MESSAGE_LENGTH}
        multiline
        hint={t('support.messageHint')}
      />
    </TicketForm>
  );
}

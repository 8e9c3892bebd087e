import type { Ticket } from '@tonkla/domain/schemas/tickets';
import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Column from '@/components/ui/Column';
import DiscardGuard from '@/components/ui/DiscardGuard';
import EmptyState from '@/components/ui/EmptyState';
import OnlineButton from '@/components/ui/OnlineButton';
import type { Action } from '@/hooks/useAction';
import { useFormDraft } from '@/hooks/useFormDraft';
import { goBack } from '@/utils/navigation';

interface TicketFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submission: Action<Values, Ticket>;
  /** The fields. */
  children: ReactNode;
}

/** Sends a form, keeps its text if that fails, and then shows the reference. */
export default function TicketForm<Values extends FieldValues>({
  form,
  submission,
  children,
}: TicketFormProps<Values>) {
  const { t } = useTranslation();
  const [ticket, setTicket] = useState<Ticket>();
  useFormDraft(form, form.formState.isDirty && !ticket);
  if (ticket)
    return (
      <EmptyState
        icon="done"
        tone="up"
        message={t('tickets.received', { reference: ticket.reference })}
        actionLabel={t('common.done')}
        onAction={goBack}
      />
    );

  return (
    <>
      <Column gap="card">{children}</Column>
      <OnlineButton
        label={t('tickets.send')}
        isBusy={submission.isPending}
        onPress={form.handleSubmit((values) => submission.run(values, setTicket))}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}

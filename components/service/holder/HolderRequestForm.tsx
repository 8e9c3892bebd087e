import { zodResolver } from '@hookform/resolvers/zod';
import {
  type HolderRequest,
  HolderRequestSchema,
  type HolderRequestType,
  MAX_DETAIL_LENGTH,
  UNFINISHED_TICKET_STATUSES,
} from '@tonkla/domain/schemas/tickets';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TicketForm from '@/components/tickets/TicketForm';
import FormField from '@/components/ui/FormField';
import Notice from '@/components/ui/Notice';
import { useUser } from '@/hooks/useAccount';
import { useCreateHolderRequest, useHolderRequests } from '@/hooks/useHolder';

interface HolderRequestFormProps {
  type: HolderRequestType;
  /** The payment that a reissue request starts with. */
  payment?: string;
}

export default function HolderRequestForm({ type, payment = '' }: HolderRequestFormProps) {
  const { t } = useTranslation();
  const accountName = useUser().data?.name ?? '';
  const initialRequests: Record<HolderRequestType, HolderRequest> = {
    addressChange: { type: 'addressChange', address: '', postcode: '' },
    bankAccount: { type: 'bankAccount', bankName: '', accountName, accountNumber: '' },
    paymentReissue: { type: 'paymentReissue', payment, reason: '' },
  };
  const form = useForm<HolderRequest>({
    resolver: zodResolver(HolderRequestSchema),
    defaultValues: initialRequests[type],
  });
  const submission = useCreateHolderRequest();
  const openRequest = useHolderRequests().data?.find(
    (request) => request.type === type && UNFINISHED_TICKET_STATUSES.includes(request.status),
  );
  const commonProps = { control: form.control, maxLength: MAX_DETAIL_LENGTH };

  return (
    <TicketForm form={form} submission={submission}>
      {openRequest && (
        <Notice
          title={t('holder.alreadyOpen', { reference: openRequest.reference })}
          detail={openRequest.details.payment}
        />
      )}
      {type === 'addressChange' && (
        <>
          <FormField
            {...commonProps}
            name="address"
            label={t('tickets.fields.address')}
            multiline
            autoComplete="street-address"
          />
          <FormField
            {...commonProps}
            name="postcode"
            label={t('tickets.fields.postcode')}
            inputMode="numeric"
            autoComplete="postal-code"
            invalidMessage={t('holder.invalidPostcode')}
          />
        </>
      )}
      {type === 'bankAccount' && (
        <>
          <FormField {...commonProps} name="bankName" label={t('tickets.fields.bankName')} />
          <FormField
            {...commonProps}
            name="accountName"
            label={t('tickets.fields.accountName')}
            hint={t('holder.accountNameHint')}
            autoComplete="name"
          />
          <FormField
            {...commonProps}
            name="accountNumber"
            label={t('tickets.fields.accountNumber')}
            inputMode="numeric"
            invalidMessage={t('holder.invalidAccountNumber')}
          />
        </>
      )}
      {type === 'paymentReissue' && (
        <>
          <FormField
            {...commonProps}
            name="payment"
            label={t('tickets.fields.payment')}
            hint={t('holder.paymentHint')}
          />
          <FormField {...commonProps} name="reason" label={t('tickets.fields.reason')} multiline />
        </>
      )}
    </TicketForm>
  );
}

import { z } from 'zod';

import { normalizeDigits } from '../numberInput';
import { createLocalizedTextSchema, createTextSchema, InstantSchema } from './common';
import { UserSchema } from './member';

export const MAX_SUBJECT_LENGTH = 120;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_DETAIL_LENGTH = 300;

export const HOLDER_REQUEST_TYPES = ['addressChange', 'bankAccount', 'paymentReissue'] as const;
export type HolderRequestType = (typeof HOLDER_REQUEST_TYPES)[number];

export const TICKET_STATUSES = ['open', 'inProgress', 'completed', 'rejected'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

function createDigitsSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/[\s-]/g, ''))
    .regex(pattern, message);
}

export const SupportRequestSchema = z.object({
  subject: createTextSchema(MAX_SUBJECT_LENGTH),
  message: createTextSchema(MAX_MESSAGE_LENGTH),
});
export type SupportRequest = z.infer<typeof SupportRequestSchema>;

export const HolderRequestSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('addressChange'),
    address: createTextSchema(MAX_DETAIL_LENGTH),
    postcode: createDigitsSchema(/^\d{5}$/, 'Expected 5 digits'),
  }),
  z.object({
    type: z.literal('bankAccount'),
    bankName: createTextSchema(MAX_DETAIL_LENGTH),
    accountName: createTextSchema(MAX_DETAIL_LENGTH),
    accountNumber: createDigitsSchema(/^\d{10,15}$/, 'Expected 10 to 15 digits'),
  }),
  z.object({
    type: z.literal('paymentReissue'),
    /** The payment's symbol and date. */
    payment: createTextSchema(MAX_DETAIL_LENGTH),
    reason: createTextSchema(MAX_DETAIL_LENGTH),
  }),
]);
export type HolderRequest = z.infer<typeof HolderRequestSchema>;

const TicketFieldSchema = z.enum([
  'subject',
  'message',
  'address',
  'postcode',
  'bankName',
  'accountName',
  'accountNumber',
  'payment',
  'reason',
]);
export const TICKET_FIELDS = TicketFieldSchema.options;

/** A support message or a holder service request. */
export const TicketSchema = z.object({
  id: z.string(),
  reference: z.string(),
  type: z.enum(['support', ...HOLDER_REQUEST_TYPES]),
  /** The fields that the member submitted. */
  details: z.partialRecord(TicketFieldSchema, z.string()),
  status: z.enum(TICKET_STATUSES),
  reply: z.string().nullable(),
  createdAt: InstantSchema,
  repliedAt: InstantSchema.nullable(),
});
export type Ticket = z.infer<typeof TicketSchema>;

export const UNFINISHED_TICKET_STATUSES: TicketStatus[] = ['open', 'inProgress'];

export const OfficeTicketSchema = TicketSchema.extend(
  UserSchema.pick({ memberId: true, email: true, name: true, phone: true, language: true }).shape,
);
export type OfficeTicket = z.infer<typeof OfficeTicketSchema>;

export const OfficeTicketsQuerySchema = z.object({ status: z.enum(TICKET_STATUSES).optional() });

export const TicketReplySchema = z.object({
  reply: createLocalizedTextSchema(MAX_MESSAGE_LENGTH),
  status: z.enum(TICKET_STATUSES).default('completed'),
});
export type TicketReply = z.infer<typeof TicketReplySchema>;

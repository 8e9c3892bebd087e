import {
  BenefitPaymentSchema,
  HolderRegistrationRecordSchema,
  HolderRegistrationSchema,
  PaymentRecordSchema,
} from '@tonkla/domain/schemas/holder';
import { HOLDER_REQUEST_TYPES, HolderRequestSchema, TicketSchema } from '@tonkla/domain/schemas/tickets';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature, RouteScope } from '../feature';
import { listHolderRegistrations, listPayments, requireHolder } from './queries';
import { withdrawHolderRegistrations, withdrawPayments, writeHolderRegistrations, writePayments } from './writeRecords';
import { deleteById } from '../../db/deleteById';
import { registerOfficeKind } from '../office/officeKind';
import { createTicket, listTickets } from '../tickets/queries';

function registerMemberRoutes(member: RouteScope, context: ServerContext): void {
  const { db } = context;

  member.get(
    '/me/holder/registrations',
    { schema: { response: { 200: z.array(HolderRegistrationSchema) } } },
    async (request) =>
      listHolderRegistrations(db, await requireHolder(db, request.userId), getRequestLanguage(request)),
  );

  member.get('/me/holder/payments', { schema: { response: { 200: z.array(BenefitPaymentSchema) } } }, async (request) =>
    listPayments(db, await requireHolder(db, request.userId)),
  );

  member.get('/me/holder/requests', { schema: { response: { 200: z.array(TicketSchema) } } }, async (request) => {
    const { userId } = await requireHolder(db, request.userId);
    return listTickets(db, userId, HOLDER_REQUEST_TYPES, getRequestLanguage(request));
  });

  member.post(
    '/me/holder/requests',
    { schema: { body: HolderRequestSchema, response: { 200: TicketSchema } } },
    async (request) => {
      const { userId } = await requireHolder(db, request.userId);
      const { type, ...details } = request.body;
      return createTicket(context, userId, type, details);
    },
  );
}

export function createHolderFeature(context: ServerContext): Feature {
  return {
    registerMemberRoutes: (member) => registerMemberRoutes(member, context),
    registerOfficeRoutes(office) {
      registerOfficeKind(office, context, {
        kind: 'payments',
        recordSchema: PaymentRecordSchema,
        write: (transaction, records) => writePayments(transaction, records, context.clock.now()),
        withdrawById: (transaction, id) => deleteById(transaction, 'benefitPayments', id),
        withdrawRecords: withdrawPayments,
      });
      registerOfficeKind(office, context, {
        kind: 'holder-registrations',
        recordSchema: HolderRegistrationRecordSchema,
        write: writeHolderRegistrations,
        withdrawRecords: withdrawHolderRegistrations,
      });
    },
  };
}

import { IdParamsSchema } from '@tonkla/domain/schemas/common';
import {
  OfficeTicketSchema,
  OfficeTicketsQuerySchema,
  SupportRequestSchema,
  TicketReplySchema,
  TicketSchema,
} from '@tonkla/domain/schemas/tickets';
import { z } from 'zod';

import type { ServerContext } from '../../context';
import { getRequestLanguage } from '../../http/request';
import type { Feature } from '../feature';
import { createTicket, listOfficeTickets, listTickets, replyToTicket } from './queries';
import { executeOfficeWrite } from '../office/officeWrite';

export function createTicketsFeature(context: ServerContext): Feature {
  return {
    registerMemberRoutes(member) {
      member.get('/me/support', { schema: { response: { 200: z.array(TicketSchema) } } }, (request) =>
        listTickets(context.db, request.userId, ['support'], getRequestLanguage(request)),
      );
      member.post(
        '/me/support',
        { schema: { body: SupportRequestSchema, response: { 200: TicketSchema } } },
        (request) => createTicket(context, request.userId, 'support', request.body),
      );
    },
    registerOfficeRoutes(office) {
      office.get(
        '/tickets',
        { schema: { querystring: OfficeTicketsQuerySchema, response: { 200: z.array(OfficeTicketSchema) } } },
        (request) => listOfficeTickets(context.db, request.query.status),
      );
      office.put(
        '/tickets/:id/reply',
        { schema: { params: IdParamsSchema, body: TicketReplySchema } },
        async ({ params, body }, reply) => {
          await executeOfficeWrite(context, { kind: 'tickets', operation: 'reply', recordCount: 1 }, (transaction) =>
            replyToTicket(context, transaction, params.id, body),
          );
          return reply.code(204).send();
        },
      );
    },
  };
}

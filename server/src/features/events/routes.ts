import { IdParamsSchema } from '@tonkla/domain/schemas/common';
import {
  AttendanceSchema,
  EventRecordSchema,
  EventSchema,
  RegistrantSchema,
  RegistrationRequestSchema,
  RegistrationSchema,
} from '@tonkla/domain/schemas/events';
import { z } from 'zod';

import { getRequestLanguage } from '../../http/request';
import { DAYTIME_HOURLY_SCHEDULE } from '../../jobs/queue';
import type { Feature, RouteScope } from '../feature';
import { listRegistrants, markAttendance } from './attendance';
import { sendEventReminders } from './notices';
import { getEvent, listRegistrations, listUpcomingEvents } from './queries';
import { cancelRegistration, registerForEvent } from './registrations';
import { withdrawEvent, writeEvents } from './writeEvents';
import type { ServerContext } from '../../context';
import { registerOfficeKind } from '../office/officeKind';
import { executeOfficeWrite } from '../office/officeWrite';

function registerPublicRoutes(app: RouteScope, context: ServerContext): void {
  app.get('/events', { schema: { response: { 200: z.array(EventSchema) } } }, (request) =>
    listUpcomingEvents(context, getRequestLanguage(request)),
  );
  app.get('/events/:id', { schema: { params: IdParamsSchema, response: { 200: EventSchema } } }, (request) =>
    getEvent(context, request.params.id, getRequestLanguage(request)),
  );
}

function registerMemberRoutes(member: RouteScope, context: ServerContext): void {
  member.get('/me/registrations', { schema: { response: { 200: z.array(RegistrationSchema) } } }, (request) =>
    listRegistrations(context, request.userId, getRequestLanguage(request)),
  );

  member.post(
    '/events/:id/registrations',
    { schema: { params: IdParamsSchema, body: RegistrationRequestSchema, response: { 200: RegistrationSchema } } },
    async (request) => {
      const { userId, params, body } = request;
      await registerForEvent(context, { userId, eventId: params.id, acceptsWaitlist: body?.waitlist ?? false });
      const [registration] = await listRegistrations(context, userId, getRequestLanguage(request), params.id);
      return registration;
    },
  );

  member.delete('/registrations/:id', { schema: { params: IdParamsSchema } }, async (request, reply) => {
    await cancelRegistration(context, request.userId, request.params.id);
    return reply.code(204).send();
  });
}

function registerOfficeRoutes(office: RouteScope, context: ServerContext): void {
  registerOfficeKind(office, context, {
    kind: 'events',
    recordSchema: EventRecordSchema,
    write: (transaction, records) => writeEvents(context, transaction, records),
    withdrawById: (transaction, id) => withdrawEvent(context, transaction, id),
  });

  office.get(
    '/events/:id/registrations',
    { schema: { params: IdParamsSchema, response: { 200: z.array(RegistrantSchema) } } },
    ({ params }) => listRegistrants(context.db, params.id),
  );

  office.post(
    '/events/:id/attendance',
    { schema: { params: IdParamsSchema, body: AttendanceSchema } },
    async ({ params, body: { registrationIds } }, reply) => {
      const write = { kind: 'events', operation: 'attendance', recordCount: registrationIds.length };
      await executeOfficeWrite(context, write, (transaction) =>
        markAttendance(transaction, params.id, registrationIds, context.clock.now()),
      );
      return reply.code(204).send();
    },
  );
}

export function createEventsFeature(context: ServerContext): Feature {
  return {
    registerPublicRoutes: (app) => registerPublicRoutes(app, context),
    registerMemberRoutes: (member) => registerMemberRoutes(member, context),
    registerOfficeRoutes: (office) => registerOfficeRoutes(office, context),
    tasks: { sendEventReminders: () => sendEventReminders(context) },
    crontab: [`${DAYTIME_HOURLY_SCHEDULE} sendEventReminders ?fill=1h`],
  };
}

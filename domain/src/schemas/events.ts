import { z } from 'zod';

import {
  createLocalizedTextSchema,
  createOptionalSchema,
  InstantSchema,
  RecordIdSchema,
  SecureUrlSchema,
} from './common';

const EventStatusSchema = z.enum(['open', 'full', 'closed', 'cancelled']);
export type EventStatus = z.infer<typeof EventStatusSchema>;

export const EventSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: InstantSchema,
  endsAt: InstantSchema,
  location: z.string().nullable(),
  online: z.boolean(),
  capacity: z.int(),
  seatsTaken: z.int(),
  status: EventStatusSchema,
  agenda: z.string(),
});
export type ExchangeEvent = z.infer<typeof EventSchema>;

export const RegistrationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  eventId: z.string(),
  state: z.enum(['registered', 'waitlisted', 'cancelled', 'attended']),
  createdAt: InstantSchema,
  /** 1 for the first in line; null unless waitlisted. */
  waitlistPosition: z.int().nullable(),
  /** An online event's link; null unless the member has a seat. */
  link: z.string().nullable(),
  event: EventSchema,
});
export type Registration = z.infer<typeof RegistrationSchema>;
export type RegistrationState = Registration['state'];

export const RegistrationRequestSchema = z.object({ waitlist: z.boolean().optional() }).nullish();

export const RegistrantSchema = RegistrationSchema.pick({ id: true, state: true, createdAt: true }).extend({
  memberId: z.string().nullable(),
  name: z.string().nullable(),
  email: z.string(),
});
export type Registrant = z.infer<typeof RegistrantSchema>;

export const AttendanceSchema = z.object({ registrationIds: z.array(RecordIdSchema).min(1).max(1000) });

export const EventRecordSchema = z
  .object({
    id: RecordIdSchema,
    title: createLocalizedTextSchema(300),
    startsAt: InstantSchema,
    endsAt: InstantSchema,
    location: createOptionalSchema(createLocalizedTextSchema(300)),
    online: z.boolean().default(false),
    capacity: z.int().min(0).max(1_000_000),
    status: EventStatusSchema.default('open'),
    agenda: createOptionalSchema(createLocalizedTextSchema(10_000)),
    link: createOptionalSchema(SecureUrlSchema),
  })
  .refine(({ startsAt, endsAt }) => new Date(startsAt) < new Date(endsAt), {
    path: ['endsAt'],
    error: 'Must be after startsAt',
  });
export type EventRecord = z.infer<typeof EventRecordSchema>;

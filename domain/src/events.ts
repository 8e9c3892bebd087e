import { subHours } from 'date-fns/subHours';

import type { Instant } from './bangkokTime';
import type { EventStatus, ExchangeEvent, RegistrationState } from './schemas/events';

export const CANCEL_CUTOFF_HOURS = 24;

interface ScheduledEvent {
  startsAt: Instant;
}

export function getCancellationDeadline(event: ScheduledEvent): Date {
  return subHours(event.startsAt, CANCEL_CUTOFF_HOURS);
}

export function canCancel(state: RegistrationState, event: ScheduledEvent, now: Date): boolean {
  return state === 'waitlisted' || (state === 'registered' && now <= getCancellationDeadline(event));
}

/** Nobody is given a seat that they could no longer cancel. */
export function canPromoteWaitlist(event: ScheduledEvent, now: Date): boolean {
  return now <= getCancellationDeadline(event);
}

export function holdsSeat(state: RegistrationState): boolean {
  return state === 'registered' || state === 'attended';
}

/** Derives the status that members see: registration closes at the start, and `full` follows from the seats. */
export function getEventStatus(
  event: ScheduledEvent & Pick<ExchangeEvent, 'status' | 'capacity' | 'seatsTaken'>,
  now: Date,
): EventStatus {
  if (event.status === 'cancelled') return 'cancelled';
  if (event.status === 'closed' || now >= new Date(event.startsAt)) return 'closed';
  return event.seatsTaken < event.capacity ? 'open' : 'full';
}

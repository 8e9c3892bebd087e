import type { ExchangeEvent, Registration } from '@tonkla/domain/schemas/events';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/apiError';
import { cancelRegistration, fetchEvent, fetchEvents, fetchRegistrations, registerForEvent } from '@/api/events';
import { useServices } from '@/services/context';

import { useAction, type Action } from './useAction';
import { useCacheUpdater } from './useCacheWriter';
import { useNotificationPrompt } from './useNotificationPermission';
import { useNow } from './useNow';
import { mapResource, useMemberResource, useResource, type Resource } from './useResource';

const EVENTS_KEY = ['events'];
const REGISTRATIONS_KEY = ['registrations'];

export function useEvents(): Resource<ExchangeEvent[]> {
  return useResource({ key: [...EVENTS_KEY, 'upcoming'], fetchData: fetchEvents });
}

/** Falls back to the copy in the member's registration, which is there offline and after a withdrawal. */
export function useExchangeEvent(id: string): Resource<ExchangeEvent> {
  const event = useResource({ key: [...EVENTS_KEY, 'detail', id], fetchData: (http) => fetchEvent(http, id) });
  const registration = useRegistrationList().data?.find((item) => item.eventId === id);
  return { ...event, data: event.data ?? registration?.event };
}

function useRegistrationList(): Resource<Registration[]> {
  return useMemberResource({ key: REGISTRATIONS_KEY, fetchData: fetchRegistrations });
}

/** Coming events by date, then cancelled and past ones, most recent first. */
export function useRegistrations(): Resource<Registration[]> {
  const now = useNow();
  const isOver = ({ event, state }: Registration): boolean => state === 'cancelled' || new Date(event.endsAt) <= now;
  return mapResource(useRegistrationList(), (registrations) => [
    ...registrations.filter((registration) => !isOver(registration)),
    ...registrations.filter(isOver).reverse(),
  ]);
}

export function useActiveRegistration(eventId: string): Registration | undefined {
  return useRegistrationList().data?.find(
    (registration) => registration.eventId === eventId && registration.state !== 'cancelled',
  );
}

export function useRegister(eventId: string, onEventFull: () => void): Action<{ waitlist: boolean }, Registration> {
  const { t } = useTranslation();
  const { showToast, showError } = useServices();
  const askForNotifications = useNotificationPrompt();
  const updateRegistrations = useCacheUpdater<Registration[]>(REGISTRATIONS_KEY);
  return useAction({
    send: (http, { waitlist }) => registerForEvent(http, eventId, waitlist),
    invalidates: [EVENTS_KEY, REGISTRATIONS_KEY],
    onSuccess(registration) {
      const { id, state } = registration;
      updateRegistrations((items) =>
        [registration, ...items.filter((item) => item.id !== id)].sort(
          (left, right) => Date.parse(left.event.startsAt) - Date.parse(right.event.startsAt),
        ),
      );
      showToast({
        kind: 'success',
        title: t(state === 'waitlisted' ? 'events.joinedWaitlist' : 'events.seatConfirmed'),
      });
      askForNotifications();
    },
    onError: (error) => (hasErrorCode(error, 'event_full') ? onEventFull() : showError(error)),
  });
}

export function useCancelRegistration(): Action<string> {
  const updateRegistrations = useCacheUpdater<Registration[]>(REGISTRATIONS_KEY);
  return useAction({
    send: cancelRegistration,
    invalidates: [EVENTS_KEY, REGISTRATIONS_KEY],
    onSuccess: (_result, id) =>
      updateRegistrations((items) => items.map((item) => (item.id === id ? { ...item, state: 'cancelled' } : item))),
  });
}

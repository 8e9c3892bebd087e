import type { SupportRequest, Ticket } from '@tonkla/domain/schemas/tickets';

import { createSupportRequest, fetchSupportRequests } from '@/api/support';

import { useAction, type Action } from './useAction';
import { useCacheUpdater } from './useCacheWriter';
import { useMemberResource, type Resource } from './useResource';

const SUPPORT_KEY = ['supportRequests'];

export function useSupportRequests(): Resource<Ticket[]> {
  return useMemberResource({ key: SUPPORT_KEY, fetchData: fetchSupportRequests });
}

export function useCreateSupportRequest(): Action<SupportRequest, Ticket> {
  const updateTickets = useCacheUpdater<Ticket[]>(SUPPORT_KEY);
  return useAction({
    send: createSupportRequest,
    invalidates: [SUPPORT_KEY],
    onSuccess: (ticket) =>
      updateTickets((items) => [ticket, ...items.filter((item) => item.reference !== ticket.reference)]),
  });
}

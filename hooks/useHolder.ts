import type { BenefitPayment, HolderRegistration } from '@tonkla/domain/schemas/holder';
import type { HolderRequest, Ticket } from '@tonkla/domain/schemas/tickets';

import { createHolderRequest, fetchHolderRegistrations, fetchHolderRequests, fetchPayments } from '@/api/holder';

import { useAction, type Action } from './useAction';
import { useCacheUpdater } from './useCacheWriter';
import { useMemberResource, type Resource } from './useResource';

const REQUESTS_KEY = ['holderRequests'];

export function useHolderRegistrations(): Resource<HolderRegistration[]> {
  return useMemberResource({ key: ['holderRegistrations'], fetchData: fetchHolderRegistrations });
}

export function usePayments(): Resource<BenefitPayment[]> {
  return useMemberResource({ key: ['payments'], fetchData: fetchPayments });
}

export function useHolderRequests(): Resource<Ticket[]> {
  return useMemberResource({ key: REQUESTS_KEY, fetchData: fetchHolderRequests });
}

export function useCreateHolderRequest(): Action<HolderRequest, Ticket> {
  const updateTickets = useCacheUpdater<Ticket[]>(REQUESTS_KEY);
  return useAction({
    send: createHolderRequest,
    invalidates: [REQUESTS_KEY],
    onSuccess: (ticket) =>
      updateTickets((items) => [ticket, ...items.filter((item) => item.reference !== ticket.reference)]),
  });
}

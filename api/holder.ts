import type { BenefitPayment, HolderRegistration, IncomeEntry } from '@tonkla/domain/schemas/holder';
import type { HolderRequest, Ticket } from '@tonkla/domain/schemas/tickets';

import type { HttpClient } from './httpClient';

export function fetchHolderRegistrations(http: HttpClient): Promise<HolderRegistration[]> {
  return http.sendAsMember({ url: '/me/holder/registrations' });
}

export function fetchPayments(http: HttpClient): Promise<BenefitPayment[]> {
  return http.sendAsMember({ url: '/me/holder/payments' });
}

export function fetchHolderRequests(http: HttpClient): Promise<Ticket[]> {
  return http.sendAsMember({ url: '/me/holder/requests' });
}

export function createHolderRequest(http: HttpClient, data: HolderRequest): Promise<Ticket> {
  return http.sendAsMember({ method: 'POST', url: '/me/holder/requests', data });
}

export function fetchIncome(http: HttpClient): Promise<IncomeEntry[]> {
  return http.sendAsMember({ url: '/me/income' });
}

import type { PriceAlert, PriceAlertRequest } from '@tonkla/domain/schemas/priceAlerts';

import { createPriceAlert, deletePriceAlert, fetchPriceAlerts } from '@/api/priceAlerts';

import { useAction, type Action } from './useAction';
import { useNotificationPrompt } from './useNotificationPermission';
import { useMemberResource, type Resource } from './useResource';

const ALERTS_KEY = ['priceAlerts'];

export function usePriceAlerts(): Resource<PriceAlert[]> {
  return useMemberResource({ key: ALERTS_KEY, fetchData: fetchPriceAlerts });
}

export function useCreatePriceAlert(): Action<PriceAlertRequest, PriceAlert> {
  return useAction({ send: createPriceAlert, invalidates: [ALERTS_KEY], onSuccess: useNotificationPrompt() });
}

export function useDeletePriceAlert(): Action<string> {
  return useAction({ send: deletePriceAlert, invalidates: [ALERTS_KEY] });
}

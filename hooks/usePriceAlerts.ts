import type { PriceAlert, PriceAlertRequest } from '@tonkla/domain/schemas/priceAlerts';

import { createPriceAlert, deletePriceAlert, fetchPriceAlerts } from '@/api/priceAlerts';
import { useServices } from '@/services/context';

import { useAction, type Action } from './useAction';
import { useCacheUpdater } from './useCacheWriter';
import { useNotificationPrompt } from './useNotificationPermission';
import { useMemberResource, type Resource } from './useResource';

const ALERTS_KEY = ['priceAlerts'];

export function usePriceAlerts(): Resource<PriceAlert[]> {
  return useMemberResource({ key: ALERTS_KEY, fetchData: fetchPriceAlerts });
}

export function useCreatePriceAlert(): Action<PriceAlertRequest, PriceAlert> {
  const { push } = useServices().platform;
  const askForNotifications = useNotificationPrompt();
  const updateAlerts = useCacheUpdater<PriceAlert[]>(ALERTS_KEY);
  return useAction({
    send: createPriceAlert,
    invalidates: [ALERTS_KEY],
    onSuccess(alert) {
      updateAlerts((items) => [alert, ...items.filter((item) => item.id !== alert.id)]);
      if (push) askForNotifications();
    },
  });
}

export function useDeletePriceAlert(): Action<string> {
  const updateAlerts = useCacheUpdater<PriceAlert[]>(ALERTS_KEY);
  return useAction({
    send: deletePriceAlert,
    invalidates: [ALERTS_KEY],
    onSuccess: (_result, id) => updateAlerts((items) => items.filter((item) => item.id !== id)),
  });
}

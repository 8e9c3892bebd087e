import { useMutation } from '@tanstack/react-query';
import type { Shortcut } from '@tonkla/domain/schemas/shortcuts';

import { fetchShortcuts, saveShortcuts } from '@/api/shortcuts';
import { isServiceKey, type ServiceKey } from '@/constants/services';
import { useServices } from '@/services/context';

import { mapResource, useMemberResource, type Resource } from './useResource';
import { useOwnerId } from './useSession';

const SHORTCUTS_KEY = ['shortcuts'];

/** Omits keys that this version's catalogue lacks. */
export function useShortcuts(): Resource<ServiceKey[]> {
  const shortcuts = useMemberResource({ key: SHORTCUTS_KEY, fetchData: fetchShortcuts });
  return mapResource(shortcuts, (items) => items.map((item) => item.serviceKey).filter(isServiceKey));
}

/** Returns a function that shows a new list at once and saves it. If the save fails, the earlier list comes back. */
export function useSaveShortcuts(): (serviceKeys: ServiceKey[]) => void {
  const { http, queryClient, showError } = useServices();
  const queryKey = [useOwnerId(), ...SHORTCUTS_KEY];

  const { mutate } = useMutation({
    mutationKey: queryKey,
    // Saves of one scope run in order, so quick edits cannot overtake each other.
    scope: { id: 'shortcuts' },
    mutationFn: (shortcuts: Shortcut[]) => saveShortcuts(http, shortcuts),
    onMutate(shortcuts) {
      const previousShortcuts = queryClient.getQueryData(queryKey);
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, shortcuts);
      return previousShortcuts;
    },
    onError(error, _shortcuts, previousShortcuts) {
      showError(error);
      queryClient.setQueryData(queryKey, previousShortcuts);
    },
    onSettled() {
      const isLastSave = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastSave) void queryClient.invalidateQueries({ queryKey });
    },
  });
  return (serviceKeys) => mutate(serviceKeys.map((serviceKey, sortOrder) => ({ serviceKey, sortOrder })));
}

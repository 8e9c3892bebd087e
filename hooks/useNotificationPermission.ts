import { useQuery } from '@tanstack/react-query';

import type { NotificationPermission } from '@/platform/types';
import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';

const PERMISSION_KEY = ['device', 'notificationPermission'];

/** Read again whenever the app returns to the foreground, which includes a return from the system's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notifications } = useServices().platform;
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
    meta: { isBackground: true },
  }).data;
}

/** Returns a function that asks for permission, unless the user has already answered. */
export function useNotificationPrompt(): () => void {
  const { platform, queryClient, autoLock } = useServices();

  async function askForPermission(): Promise<void> {
    if ((await platform.notifications.getPermission()) !== 'undetermined') return;
    autoLock.deferLock();
    await platform.notifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
  }
  return () => void askForPermission().catch(ignoreError);
}

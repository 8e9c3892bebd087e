import { useQuery } from '@tanstack/react-query';
import type { PushMessage } from '@tonkla/domain/push';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { savePushToken } from '@/api/notifications';
import { useServices } from '@/services/context';
import { recordPush } from '@/store/receivedPushes';
import { generateSecret } from '@/utils/crypto';
import { ignoreError } from '@/utils/ignoreError';
import { openNotificationPath } from '@/utils/navigation';

import { useMarkRead } from './useNotifications';
import { useSessionState } from './useSession';

/** Registers a token for this sign-in once per launch. As a query, it is tried again after a failure. */
function usePushRegistration(): void {
  const { http, platform } = useServices();
  const userId = useSessionState('userId');
  useQuery({
    queryKey: [userId, 'pushToken'],
    async queryFn() {
      const token = generateSecret();
      await platform.push?.register(token);
      await savePushToken(http, token);
      return token;
    },
    enabled: userId !== null && platform.push !== undefined,
    staleTime: 'static',
    retry: true,
    meta: { isTransient: true, isBackground: true },
  });
}

/** Shows each push once, and opens the screen of a notification that the user taps. */
export function usePushMessages(): void {
  const { platform, stores, queryClient, showToast } = useServices();
  const userId = useSessionState('userId');
  const markAsRead = useMarkRead(ignoreError);
  usePushRegistration();

  function openMessage({ id, path }: Pick<PushMessage, 'id' | 'path'>): void {
    // Without a gateway the notification is the phone's own reminder, which has no id in the inbox.
    if (platform.push) markAsRead.run({ id });
    openNotificationPath(path);
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (!userId || !recordPush(stores.receivedPushes, message.id)) return;
    // Whatever the message tells of, such as a seat or a halt, has changed on the server too.
    void queryClient.invalidateQueries({ queryKey: [userId] });

    if (AppState.currentState !== 'active') {
      platform.notifications.presentNotification(message).catch(ignoreError);
      return;
    }
    showToast({ kind: 'notification', title: message.title, body: message.body, onPress: () => openMessage(message) });
  });
  const handleOpen = useEffectEvent(openMessage);

  useEffect(() => platform.push?.onMessage((message) => handleMessage(message)), [platform]);
  useEffect(() => platform.notifications.onOpen((notification) => handleOpen(notification)), [platform]);
}

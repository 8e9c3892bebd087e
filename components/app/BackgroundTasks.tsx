import { useState } from 'react';

import { useLanguageSync } from '@/hooks/useAccount';
import { useExpiryRedirect, useSignInDeepLink } from '@/hooks/useAuthFlow';
import { usePushMessages } from '@/hooks/usePushMessages';
import { useIsMember, useOwnerId } from '@/hooks/useSession';
import { useServices } from '@/services/context';

import LocalReminderScheduler from './LocalReminderScheduler';
import TabPrefetcher from './TabPrefetcher';

/** Work that belongs to no screen. It is a component of its own so that its updates do not redraw the navigator. */
export default function BackgroundTasks() {
  const { push } = useServices().platform;
  const ownerId = useOwnerId();
  const isMember = useIsMember();
  const [prefetchedOwnerId, setPrefetchedOwnerId] = useState<string>();
  useExpiryRedirect();
  useSignInDeepLink();
  useLanguageSync();
  usePushMessages();

  return (
    <>
      {isMember && !push && <LocalReminderScheduler />}
      {prefetchedOwnerId !== ownerId && <TabPrefetcher onDone={() => setPrefetchedOwnerId(ownerId)} />}
    </>
  );
}

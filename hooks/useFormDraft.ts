import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '@/services/context';

import { useOwnerId } from './useSession';

/** Keeps unsent text in memory when an expiry unmounts `form`, and restores it for the same member on the same screen. */
export function useFormDraft<Values extends FieldValues>(form: UseFormReturn<Values>, hasUnsentText: boolean): void {
  const { session } = useServices().stores;
  const userId = useOwnerId();
  const routeKey = useRoute().key;

  const restoreDraft = useEffectEvent(() => {
    const { formDraft } = session.getState();
    if (formDraft?.userId !== userId || formDraft.routeKey !== routeKey) return;
    form.reset(formDraft.values as Values, { keepDefaultValues: true });
    session.setState({ formDraft: null });
  });

  const saveDraft = useEffectEvent(() => {
    if (!hasUnsentText || session.getState().expiredUserId !== userId) return;
    session.setState({ formDraft: { userId, routeKey, values: form.getValues() } });
  });

  useEffect(() => {
    restoreDraft();
    return () => saveDraft();
  }, []);
}

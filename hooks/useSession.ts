import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '@/services/context';
import { VISITOR_ID, type SessionState } from '@/store/session';

export function useSessionState<Name extends keyof SessionState>(name: Name): SessionState[Name] {
  return useStore(useServices().stores.session, (state) => state[name]);
}

export function useIsMember(): boolean {
  return useSessionState('userId') !== null;
}

/** Identifies whose cache and demo account are in use. */
export function useOwnerId(): string {
  return useSessionState('userId') ?? VISITOR_ID;
}

/** Returns a function that runs its action for a member, and opens Sign-in for a visitor. */
export function useMemberGuard(): (action: () => void) => void {
  const isMember = useIsMember();
  return (action) => (isMember ? action() : router.push('/sign-in'));
}

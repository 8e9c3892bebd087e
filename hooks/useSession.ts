import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useServices } from '@/services/context';
import { type InterruptedTask, type SessionState, VISITOR_ID } from '@/store/session';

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

/** Returns a function that runs `action` for a member. A visitor goes to Sign-in, which then offers `task`. */
export function useMemberGuard(): (action: () => void, task?: InterruptedTask) => void {
  const { session } = useServices().stores;
  const isMember = useIsMember();

  return (action, task) => {
    if (isMember) return action();
    session.setState({ taskAfterSignIn: task });
    router.push('/sign-in');
  };
}

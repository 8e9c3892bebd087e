import { createStore, type StoreApi } from 'zustand';

import type { PendingChange } from './followQueue';

export const VISITOR_ID = 'visitor';

export interface SessionState {
  /** Null for a visitor. */
  userId: string | null;
  /** True from the server's refusal of a session until the user leaves Sign-in. */
  hasExpired: boolean;
  /** The follow that led a visitor to Sign-in. */
  changeAfterSignIn: PendingChange | null;
  isLockEnabled: boolean;
  isLocked: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
  userId: null,
  hasExpired: false,
  changeAfterSignIn: null,
  isLockEnabled: false,
  isLocked: false,
};

export function createSessionStore(): StoreApi<SessionState> {
  return createStore(() => SIGNED_OUT_STATE);
}

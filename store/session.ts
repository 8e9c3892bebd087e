import { createStore, type StoreApi } from 'zustand';

import type { PendingChange } from './followQueue';

export const VISITOR_ID = 'visitor';

/** Something that needed a member, and the way back to it. */
export interface InterruptedTask {
  title: string;
  onPress(): void;
}

export interface SessionState {
  /** Null for a visitor. */
  userId: string | null;
  /** The member whose session the server refused, until the user leaves Sign-in. */
  expiredUserId: string | null;
  /** The follow that led a visitor to Sign-in. */
  changeAfterSignIn: PendingChange | null;
  /** Any other task that led a visitor to Sign-in. */
  taskAfterSignIn?: InterruptedTask;
  /** Whether a visitor may see the screen that the member last had open. */
  isLastScreenPublic?: boolean;
  /** What a member had typed in a form when their session expired. */
  formDraft: { userId: string; routeKey: string; values: unknown } | null;
  isLockEnabled: boolean;
  isLocked: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
  userId: null,
  expiredUserId: null,
  changeAfterSignIn: null,
  formDraft: null,
  isLockEnabled: false,
  isLocked: false,
};

export function createSessionStore(): StoreApi<SessionState> {
  return createStore(() => SIGNED_OUT_STATE);
}

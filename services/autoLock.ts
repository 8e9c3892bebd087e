import { Platform, type AppStateStatus } from 'react-native';

export const LOCK_DEFERRAL_MS = 30_000;

/**
 * Decides when the app locks. Android reports "background" under an activity that the app opened itself, and reports
 * nothing if the user then leaves that activity, so the time away decides.
 */
export interface AutoLock {
  /** Call before opening an activity, and again whenever the user is known to be still in it. */
  deferLock(): void;
  /** Returns true if the change to `state` must lock the app. */
  recordAppState(state: AppStateStatus): boolean;
}

export function createAutoLock(): AutoLock {
  let deferredUntil = 0;
  let isLockPending = false;

  return {
    deferLock() {
      const hasLapsed = isLockPending && Date.now() >= deferredUntil;
      if (Platform.OS === 'android' && !hasLapsed) deferredUntil = Date.now() + LOCK_DEFERRAL_MS;
    },

    recordAppState(state) {
      const isDeferred = Date.now() < deferredUntil;
      if (state === 'background') {
        isLockPending = isDeferred;
        return !isDeferred;
      }
      if (state !== 'active') return false;
      const mustLock = isLockPending && !isDeferred;
      isLockPending = false;
      deferredUntil = 0;
      return mustLock;
    },
  };
}

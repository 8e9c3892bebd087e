import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';

import { useSessionState } from './useSession';

/** While the lock is enabled, covers the app switcher and locks the app when the user leaves it. */
export function useAutoLock(): void {
  const { platform, stores, autoLock } = useServices();
  const isLockEnabled = useSessionState('isLockEnabled');

  useEffect(() => {
    if (!isLockEnabled) return;
    platform.deviceLock.setAppSwitcherCovered(true).catch(ignoreError);
    const subscription = AppState.addEventListener('change', (state) => {
      if (!autoLock.recordAppState(state)) return;
      Keyboard.dismiss();
      stores.session.setState({ isLocked: true });
    });
    return () => {
      subscription.remove();
      platform.deviceLock.setAppSwitcherCovered(false).catch(ignoreError);
    };
  }, [autoLock, isLockEnabled, platform, stores]);
}

/** Prompts once, as soon as the app is in the foreground, and returns a function that prompts again. */
export function useUnlockPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { platform, stores } = useServices();

  const unlockApp = useCallback(async () => {
    const isAuthenticated = await platform.deviceLock.authenticateUser(t('privacy.unlockPrompt')).catch(ignoreError);
    if (isAuthenticated) stores.session.setState({ isLocked: false });
  }, [platform, stores, t]);

  useEffect(() => {
    if (AppState.currentState === 'active') {
      void unlockApp();
      return;
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      void unlockApp();
    });
    return () => subscription.remove();
  }, [unlockApp]);

  return unlockApp;
}

/** Turning the lock on or off needs the same proof as unlocking. */
export function useChangeLock(): (isEnabled: boolean) => void {
  const { t } = useTranslation();
  const { platform, session, showToast, showError } = useServices();

  async function changeLock(isEnabled: boolean): Promise<void> {
    if (!(await platform.deviceLock.isAvailable())) {
      showToast({ kind: 'info', title: t('privacy.lockUnavailable') });
    } else if (await platform.deviceLock.authenticateUser(t('privacy.unlockPrompt'))) {
      await session.setLockEnabled(isEnabled);
    }
  }
  return (isEnabled) => void changeLock(isEnabled).catch(showError);
}

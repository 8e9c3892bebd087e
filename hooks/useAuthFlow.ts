import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { returnToTab, goBack } from '@/utils/navigation';
import { useTheme } from '@/utils/themeContext';

import { useNotificationPrompt } from './useNotificationPermission';
import { useSessionState } from './useSession';
import { useLanguage } from './useSettings';

interface SignInFlow {
  signIn(): void;
  isSigningIn: boolean;
  hasFailed: boolean;
  continueAsVisitor(): void;
}

export function useSignInFlow(): SignInFlow {
  const { session, stores, followSync } = useServices();
  const { scheme } = useTheme();
  const language = useLanguage();
  const askForNotifications = useNotificationPrompt();

  useEffect(() => () => stores.session.setState({ hasExpired: false, changeAfterSignIn: null }), [stores]);

  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => session.signIn({ lang: language, theme: scheme }),
    onSuccess(isSignedIn) {
      if (!isSignedIn) return;
      const { hasExpired, changeAfterSignIn } = stores.session.getState();
      stores.settings.setState({ hasChosenVisitor: false });
      if (changeAfterSignIn) {
        followSync.enqueueChange(changeAfterSignIn);
        askForNotifications();
      }
      void followSync.flushChanges();
      if (hasExpired) goBack();
      else returnToTab('/me');
    },
  });

  function continueAsVisitor(): void {
    const wasVisitor = stores.settings.getState().hasChosenVisitor;
    stores.settings.setState({ hasChosenVisitor: true });
    if (wasVisitor) goBack();
    else returnToTab('/market');
  }

  return { signIn: mutate, isSigningIn: isPending, hasFailed: isError, continueAsVisitor };
}

export function useSignOut(): () => Promise<void> {
  const { session } = useServices();
  return async () => {
    await session.signOut();
    returnToTab('/market');
    router.push('/sign-in');
  };
}

/** Opens Sign-in above the current screen when the server has ended the sign-in. */
export function useExpiryRedirect(): void {
  const hasExpired = useSessionState('hasExpired');
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);
}

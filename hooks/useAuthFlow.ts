import { useMutation } from '@tanstack/react-query';
import type { User } from '@tonkla/domain/schemas/member';
import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Returns a function that leaves Sign-in once `user` is signed in. */
function useSignInCompletion(): (user: User | null) => void {
  const { t } = useTranslation();
  const { stores, followSync, showToast } = useServices();
  const navigation = useNavigationContainerRef();
  const askForNotifications = useNotificationPrompt();

  return (user) => {
    if (!user) return;
    const { expiredUserId, changeAfterSignIn, taskAfterSignIn } = stores.session.getState();
    stores.settings.setState({ hasChosenVisitor: false });
    if (changeAfterSignIn) {
      followSync.enqueueChange(changeAfterSignIn);
      askForNotifications();
    }
    void followSync.flushChanges();
    if (taskAfterSignIn) showToast({ ...taskAfterSignIn, kind: 'info', body: t('auth.tapToContinue') });
    // Me offers to withdraw a pending deletion.
    if (user.id === expiredUserId && !user.deletionRequestedAt) goBack();
    else navigation.reset({ routes: [{ name: '(tabs)', state: { routes: [{ name: 'me' }] } }] });
  };
}

export function useSignInFlow(): SignInFlow {
  const { session, stores } = useServices();
  const { scheme } = useTheme();
  const language = useLanguage();
  const completeSignIn = useSignInCompletion();

  useEffect(
    () => () => stores.session.setState({ expiredUserId: null, changeAfterSignIn: null, taskAfterSignIn: undefined }),
    [stores],
  );

  const { mutate, isPending, error } = useMutation({
    mutationFn: (previousError: Error | null) => session.signIn({ lang: language, theme: scheme }, previousError),
    onSuccess: completeSignIn,
  });

  function continueAsVisitor(): void {
    const { expiredUserId, isLastScreenPublic } = stores.session.getState();
    const wasVisitor = stores.settings.getState().hasChosenVisitor;
    stores.settings.setState({ hasChosenVisitor: true });
    if (wasVisitor || (expiredUserId && isLastScreenPublic)) goBack();
    else returnToTab('/market');
  }

  return { signIn: () => mutate(error), isSigningIn: isPending, hasFailed: error !== null, continueAsVisitor };
}

/** Completes a sign-in whose redirect arrives after the user returned by the app's icon, or after a restart. */
export function useSignInDeepLink(): void {
  const { t } = useTranslation();
  const { platform, session, showToast } = useServices();
  const completeSignIn = useSignInCompletion();

  const handleRedirect = useEffectEvent((redirectUrl: string) => {
    session.resumeSignIn(redirectUrl).then(completeSignIn, () => showToast({ kind: 'error', title: t('auth.failed') }));
  });
  useEffect(() => platform.authBrowser.onRedirect((redirectUrl) => handleRedirect(redirectUrl)), [platform]);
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
  const hasExpired = useSessionState('expiredUserId') !== null;
  useEffect(() => {
    if (hasExpired) router.navigate('/sign-in');
  }, [hasExpired]);
}

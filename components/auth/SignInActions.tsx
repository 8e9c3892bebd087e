import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/components/ui/Button';
import Notice from '@/components/ui/Notice';
import Toolbar from '@/components/ui/Toolbar';
import { useSignInFlow } from '@/hooks/useAuthFlow';
import { useSessionState } from '@/hooks/useSession';

export default function SignInActions() {
  const { t } = useTranslation();
  const hasExpired = useSessionState('expiredUserId') !== null;
  const { signIn, isSigningIn, hasFailed, continueAsVisitor } = useSignInFlow();
  return (
    <Toolbar>
      <View aria-live="polite">
        {hasFailed && <Notice tone="down" icon="warning" title={t('auth.failed')} />}
        {hasExpired && !hasFailed && <Notice title={t('auth.expired')} />}
      </View>
      <Button label={t(hasFailed ? 'common.retry' : 'auth.signInWithAccount')} isBusy={isSigningIn} onPress={signIn} />
      <Button label={t('auth.continueAsVisitor')} variant="text" onPress={continueAsVisitor} />
    </Toolbar>
  );
}

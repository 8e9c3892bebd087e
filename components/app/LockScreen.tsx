import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import Button from '@/components/ui/Button';
import Caption from '@/components/ui/Caption';
import { useUnlockPrompt } from '@/hooks/useAppLock';
import { useSignOut } from '@/hooks/useAuthFlow';
import { useHasUnsentChanges } from '@/hooks/useQueuedList';
import { useSystemBack } from '@/hooks/useSystemBack';

import BrandedMessage from './BrandedMessage';

export default function LockScreen() {
  const { t } = useTranslation();
  const unlockApp = useUnlockPrompt();
  const signOut = useSignOut();
  const hasUnsentChanges = useHasUnsentChanges();

  // Back must not reach the hidden screens.
  useSystemBack(() => {
    BackHandler.exitApp();
    return true;
  });

  return (
    <BrandedMessage title={t('privacy.lockedTitle')} message={t('privacy.lockedMessage')}>
      <Button label={t('privacy.unlock')} icon="unlock" onPress={unlockApp} />
      <Button label={t('auth.signOut')} variant="text" onPress={signOut} />
      {hasUnsentChanges && <Caption align="center">{t('privacy.signOutLosesChanges')}</Caption>}
    </BrandedMessage>
  );
}

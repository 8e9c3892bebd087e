import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import { useUnlockPrompt } from '@/hooks/useAppLock';
import { useSignOut } from '@/hooks/useAuthFlow';

import BrandedMessage from './BrandedMessage';

export default function LockScreen() {
  const { t } = useTranslation();
  const unlockApp = useUnlockPrompt();
  const signOut = useSignOut();
  return (
    <BrandedMessage title={t('privacy.lockedTitle')} message={t('privacy.lockedMessage')}>
      <Button label={t('privacy.unlock')} icon="unlock" onPress={unlockApp} />
      <Button label={t('auth.signOut')} variant="text" onPress={signOut} />
    </BrandedMessage>
  );
}

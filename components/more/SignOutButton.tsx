import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import { useSignOut } from '@/hooks/useAuthFlow';
import { useIsMember } from '@/hooks/useSession';

export default function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  if (!useIsMember()) return null;
  return (
    <Confirmation
      isDestructive
      title={t('auth.signOutTitle')}
      message={t('auth.signOutMessage')}
      confirmLabel={t('auth.signOut')}
      onConfirm={signOut}
    >
      {(askForConfirmation) => (
        <Button variant="danger" icon="log-out" label={t('auth.signOut')} onPress={askForConfirmation} />
      )}
    </Confirmation>
  );
}

import { useTranslation } from 'react-i18next';

import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import { useSignOut } from '@/hooks/useAuthFlow';
import { useHasUnsentChanges } from '@/hooks/useQueuedList';
import { useIsMember } from '@/hooks/useSession';

export default function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentChanges = useHasUnsentChanges();
  if (!useIsMember()) return null;
  return (
    <Confirmation
      isDestructive
      title={t('auth.signOutTitle')}
      message={t(hasUnsentChanges ? 'auth.signOutUnsentMessage' : 'auth.signOutMessage')}
      confirmLabel={t('auth.signOut')}
      onConfirm={signOut}
    >
      {(askForConfirmation) => (
        <Button variant="danger" icon="log-out" label={t('auth.signOut')} onPress={askForConfirmation} />
      )}
    </Confirmation>
  );
}

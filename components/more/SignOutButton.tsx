import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import Button from '@/components/ui/Button';
import Confirmation from '@/components/ui/Confirmation';
import { useSignOut } from '@/hooks/useAuthFlow';
import { useIsMember } from '@/hooks/useSession';
import { useServices } from '@/services/context';

export default function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentChanges = useStore(useServices().stores.followQueue, (state) => state.changes.length > 0);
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

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedText: boolean;
}

/** Asks before the user leaves a form that they have typed in. */
export default function DiscardGuard({ hasUnsavedText }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      isOpen={blockedAction !== undefined}
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

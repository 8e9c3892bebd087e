import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionState } from '@/hooks/useSession';
import { useSystemBack } from '@/hooks/useSystemBack';
import { goBack } from '@/utils/navigation';

import IconButton from './IconButton';
import RefreshButton from './RefreshButton';
import ScreenFrame from './ScreenFrame';
import TitleBar from './TitleBar';

export interface ScreenProps {
  title: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  isRefreshable?: boolean;
  isMemberOnly?: boolean;
  children: ReactNode;
}

/** A pushed screen. */
export default function Screen({ title, actions, isRefreshable, isMemberOnly, children }: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLocked = useSessionState('isLocked');

  // After a cold deep link the navigator has nothing to pop, and would close the app.
  useSystemBack(() => {
    if (isLocked || !navigation.isFocused() || router.canGoBack()) return false;
    goBack();
    return true;
  });

  const backButton = <IconButton icon="arrow-left" label={t('common.back')} onPress={goBack} />;
  const buttons = (
    <>
      {isRefreshable && <RefreshButton />}
      {actions}
    </>
  );
  return (
    <ScreenFrame
      isMemberOnly={isMemberOnly}
      header={<TitleBar title={title} leading={backButton} trailing={buttons} />}
    >
      {children}
    </ScreenFrame>
  );
}

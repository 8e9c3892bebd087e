import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/context';

interface OfflineGuardProps {
  children(isOffline: boolean): ReactNode;
}

/** While offline, takes the taps meant for a disabled control and explains them in a toast. */
export default function OfflineGuard({ children }: OfflineGuardProps) {
  const { t } = useTranslation();
  const { showToast } = useServices();
  const isOffline = !useIsOnline();
  return (
    <View>
      {children(isOffline)}
      {isOffline && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={() => showToast({ kind: 'info', title: t('common.needsConnection') })}
        />
      )}
    </View>
  );
}

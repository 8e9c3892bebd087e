import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAutoLock } from '@/hooks/useAppLock';
import { useSessionState } from '@/hooks/useSession';

import LockScreen from './LockScreen';

interface LockGateProps {
  children: ReactNode;
}

/** Hides the app while it is locked. It stays mounted, so unlocking returns to the same screen. */
export default function LockGate({ children }: LockGateProps) {
  const isLocked = useSessionState('isLocked');
  useAutoLock();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

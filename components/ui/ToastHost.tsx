import { Toast, ToastTitle } from '@gluestack-ui/themed';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useServices } from '@/services/context';
import type { ToastMessage } from '@/store/toast';
import { makeStyles } from '@/utils/makeStyles';

import Caption from './Caption';
import Column from './Column';
import IconTile from './IconTile';
import Touchable from './Touchable';

const DISPLAY_TIME_MS = 6000;
const SUCCESS_DISPLAY_TIME_MS = 3000;

const APPEARANCES: Record<ToastMessage['kind'], { icon: IconName; tone: Tone }> = {
  success: { icon: 'done', tone: 'up' },
  error: { icon: 'warning', tone: 'down' },
  info: { icon: 'info', tone: 'info' },
  notification: { icon: 'bell', tone: 'accent' },
};

/** Positions the toast itself, because gluestack's own container blocks the taps beside a toast. */
export default function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useServices().stores.toast;
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.kind === 'success' ? SUCCESS_DISPLAY_TIME_MS : DISPLAY_TIME_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;

  function handlePress(): void {
    store.setState({ toast: null });
    toast?.onPress?.();
  }

  const content = (
    <Toast style={styles.toast}>
      <IconTile {...APPEARANCES[toast.kind]} />
      <Column isFlexible>
        <ToastTitle style={styles.title}>{toast.title}</ToastTitle>
        {toast.body !== undefined && <Caption numberOfLines={3}>{toast.body}</Caption>}
      </Column>
    </Toast>
  );
  return (
    <View style={[styles.host, !toast.onPress && styles.passive, { top: insets.top }]}>
      <Animated.View entering={FadeInUp.duration(160)}>
        {toast.onPress ? (
          <Touchable aria-label={`${toast.title} ${toast.body ?? ''}`} onPress={handlePress}>
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  // Below the title bar, so that Back stays within reach.
  host: { position: 'absolute', left: space.md, right: space.md, marginTop: size.touchTarget + 2 * space.sm },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px -6px ${colors.heroOverlay}`,
  },
  title: { ...type.bodyStrong, color: colors.text },
}));

import Feather from '@expo/vector-icons/Feather';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import Card from '@/components/ui/Card';
import Column from '@/components/ui/Column';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import type { ServiceKey } from '@/constants/services';
import { useIsOnline } from '@/hooks/useIsOnline';
import { ignoreError } from '@/utils/ignoreError';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

// A browser would otherwise scroll the page instead of reporting the drag. React Native's types lack the property.
const NO_TOUCH_SCROLLING = { touchAction: 'none' } as ViewStyle;

interface PinnedShortcutRowProps {
  serviceKey: ServiceKey;
  isFirst: boolean;
  isLast: boolean;
  onMove(offset: 1 | -1): void;
  onRemove(): void;
}

export default function PinnedShortcutRow({ serviceKey, isFirst, isLast, onMove, onRemove }: PinnedShortcutRowProps) {
  const { t } = useTranslation();
  const { colors, size } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const startDrag = useReorderableDrag();
  const name = t(`services.${serviceKey}.name`);

  function handleGrab(): void {
    impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError);
    startDrag();
  }

  return (
    <Card isFlush style={styles.row}>
      <Pressable
        testID={`drag-${serviceKey}`}
        aria-hidden
        tabIndex={-1}
        disabled={!isOnline}
        onPressIn={handleGrab}
        style={[styles.handle, NO_TOUCH_SCROLLING]}
      >
        <Feather name="menu" size={size.icon} color={colors.secondaryText} />
      </Pressable>
      <Column isFlexible>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      <IconButton
        icon="arrow-up"
        variant="plain"
        label={t('shortcuts.moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        variant="plain"
        label={t('shortcuts.moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
      <IconButton icon="x" variant="plain" label={t('shortcuts.remove', { name })} onPress={onRemove} />
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm, paddingRight: space.xs },
  handle: {
    width: size.touchTarget + space.xs,
    minHeight: size.control + space.xs,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

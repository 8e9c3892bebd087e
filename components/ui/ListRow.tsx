import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Caption from './Caption';
import Column from './Column';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Limits the title and subtitle to this many lines each. */
  lineLimit?: number;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button of its own, kept outside the pressable area so that screen readers reach both. */
  action?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export default function ListRow({
  title,
  subtitle,
  lineLimit,
  icon,
  tone,
  leading,
  trailing,
  action,
  children,
  onPress,
}: ListRowProps) {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={lineLimit}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption numberOfLines={lineLimit}>{subtitle}</Caption>}
        {Boolean(children) && <View style={styles.details}>{children}</View>}
      </Column>
      {trailing ??
        (onPress && !action && (
          <Feather name="chevron-right" size={size.icon} color={colors.secondaryText} aria-hidden />
        ))}
    </Row>
  );
  const row = onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
  if (!action) return row;
  return (
    <View style={styles.rowWithAction}>
      <Column isFlexible>{row}</Column>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingHorizontal: space.card, paddingVertical: space.md },
  rowWithAction: { flexDirection: 'row', alignItems: 'center', paddingRight: space.card },
  details: { marginTop: space.xs },
}));

import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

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

/** A trailing figure moves to a line of its own before the text gets narrower than this. */
const MIN_TEXT_WIDTH = 72;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Limits the title and subtitle to this many lines each, or more if text is enlarged. */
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
  const { fontScale } = useWindowDimensions();
  const lineCount = lineLimit && Math.ceil(lineLimit * fontScale);
  const content = (
    <Row gap="md" isWrapping={Boolean(trailing)} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.text, Boolean(trailing) && { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong" numberOfLines={lineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && <Caption numberOfLines={lineCount}>{subtitle}</Caption>}
        {Boolean(children) && <View style={styles.details}>{children}</View>}
      </View>
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
      {onPress && !trailing && !action && (
        <Feather name="chevron-right" size={size.icon} color={colors.secondaryText} aria-hidden />
      )}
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
  text: { flex: 1 },
  trailing: { marginLeft: 'auto', maxWidth: '100%' },
  details: { marginTop: space.xs },
}));

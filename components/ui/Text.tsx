import type { Palette } from '@tonkla/domain/palette';
import type { ComponentProps } from 'react';
import { Text as NativeText } from 'react-native';

import type { Theme, Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

/** Stacked Thai marks reach the edge of their line, and text is clipped to its box, so the box extends this much further. */
const MARK_OVERHANG_RATIO = 0.12;

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof Theme['type'];
  color?: keyof Palette;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export default function Text({ variant = 'body', color = 'text', tone, align, style, ...textProps }: TextProps) {
  const { colors, tones, type } = useTheme();
  const styles = useStyles();
  const overhang = Math.ceil(type[variant].fontSize * MARK_OVERHANG_RATIO);
  const appearance = {
    color: tone ? tones[tone].color : colors[color],
    textAlign: align,
    paddingVertical: overhang,
    marginVertical: -overhang,
  };
  return <NativeText {...textProps} style={[styles.text, styles[variant], appearance, style]} />;
}

const useStyles = makeStyles(({ type }) => ({
  ...type,
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));

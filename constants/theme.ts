import { PALETTES, type ColorScheme, type Palette } from '@tonkla/domain/palette';
import { moderateScale } from 'react-native-size-matters';

import { FONT_FAMILIES } from './fonts';

const MAX_SCALE = 1.15;

/** Below this ratio, Thai vowel and tone marks are clipped. */
const LINE_HEIGHT_RATIO = 1.55;

export type Tone = 'accent' | 'up' | 'down' | 'warning' | 'info' | 'neutral';

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function scaleSize(size: number): number {
  return Math.round(Math.min(moderateScale(size, 0.2), size * MAX_SCALE));
}

function createTypeStyle(size: number, weight: keyof typeof FONT_FAMILIES): TypeStyle {
  const fontSize = scaleSize(size);
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

const METRICS = {
  type: {
    caption: createTypeStyle(12, 'regular'),
    captionStrong: createTypeStyle(12, 'semibold'),
    body: createTypeStyle(14, 'regular'),
    bodyStrong: createTypeStyle(14, 'semibold'),
    paragraph: createTypeStyle(16, 'regular'),
    heading: createTypeStyle(16, 'bold'),
    title: createTypeStyle(18, 'bold'),
    headline: createTypeStyle(24, 'bold'),
    display: createTypeStyle(36, 'bold'),
  },
  space: {
    xs: scaleSize(4),
    sm: scaleSize(8),
    md: scaleSize(12),
    card: scaleSize(16),
    gutter: scaleSize(20),
    section: scaleSize(24),
  },
  radius: { tile: 10, control: 12, card: 16, chip: 20, circle: 999 },
  size: { touchTarget: 44, control: scaleSize(52), tile: scaleSize(40), icon: scaleSize(20), maxContentWidth: 560 },
};

export type Theme = typeof METRICS & {
  scheme: ColorScheme;
  colors: Palette;
  tones: Record<Tone, { color: string; tint: string }>;
};

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const tones = {
    accent: { color: colors.accentText, tint: colors.accentTint },
    up: { color: colors.up, tint: colors.upTint },
    down: { color: colors.down, tint: colors.downTint },
    warning: { color: colors.warning, tint: colors.warningTint },
    info: { color: colors.info, tint: colors.infoTint },
    neutral: { color: colors.secondaryText, tint: colors.hairline },
  };
  return { ...METRICS, scheme, colors, tones };
}

export const THEMES: Record<ColorScheme, Theme> = { light: createTheme('light'), dark: createTheme('dark') };

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.45;

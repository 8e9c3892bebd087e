const commonColors = {
  accent: '#FA8C4C',
  onAccent: '#111827',
  heroStart: '#1F1612',
  heroEnd: '#96620F',
  onHero: '#FFFFFF',
  heroOverlay: 'rgba(0, 0, 0, 0.28)',
  scrim: 'rgba(17, 12, 8, 0.72)',
  live: '#DC2626',
  videoBackground: '#000000',
  series1: '#FA8C4C',
  series2: '#0EA5E9',
  series3: '#8B5CF6',
  series4: '#10B981',
};

const lightPalette = {
  ...commonColors,
  page: '#F9FAFB',
  card: '#FFFFFF',
  hairline: '#F3F4F6',
  border: '#D9DDE3',
  muted: '#E5E7EB',
  text: '#111827',
  secondaryText: '#4B5563',
  accentTint: '#FFF0E5',
  accentText: '#B4480B',
  up: '#047857',
  upTint: '#D1FAE5',
  down: '#B91C1C',
  downTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  info: '#0369A1',
  infoTint: '#E0F2FE',
};

export type Palette = typeof lightPalette;

const darkPalette: Palette = {
  ...commonColors,
  page: '#15110E',
  card: '#211B17',
  hairline: '#332B25',
  border: '#4A4038',
  muted: '#3A312A',
  text: '#F5F1ED',
  secondaryText: '#B8AFA6',
  accentTint: '#33231A',
  accentText: '#FDA872',
  up: '#34D399',
  upTint: '#12322A',
  down: '#F87171',
  downTint: '#3B1D1D',
  warning: '#FBBF24',
  warningTint: '#3A2D10',
  info: '#7DD3FC',
  infoTint: '#12303F',
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export type ColorScheme = (typeof COLOR_SCHEMES)[number];

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

import type { ColorScheme } from '@tonkla/domain/palette';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

import { useTheme } from './themeContext';

/** Returns a hook for the style sheet of the current theme. Each sheet is created once, on first use. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheetsByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getSheet = (theme: Theme): Styles => (sheetsByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getSheet(useTheme());
  };
}

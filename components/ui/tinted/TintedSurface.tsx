import { useStyleContext, withStyleContext } from '@gluestack-ui/nativewind-utils/withStyleContext';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

const SCOPE = 'TINTED';
const Root = withStyleContext(View, SCOPE);

interface TintContext {
  tone: Tone;
  size: 'small' | 'regular';
}

interface TintedSurfaceProps extends TintContext {
  children: ReactNode;
}

export function useTintContext(): TintContext {
  return useStyleContext(SCOPE);
}

/** A row on a tone's tint. Its `TintedText` and `TintedIcon` parts take their colour and size from it. */
export default function TintedSurface({ tone, size, children }: TintedSurfaceProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Root context={{ tone, size }} style={[styles.surface, styles[size], { backgroundColor: tones[tone].tint }]}>
      {children}
    </Root>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  surface: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  small: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.chip },
  regular: { gap: space.md, padding: space.md, borderRadius: radius.control },
}));

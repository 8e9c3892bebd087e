import { useWindowDimensions } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { useTheme } from '@/utils/themeContext';

import Text, { type TextProps } from './Text';

/** Anuphan's widest digit, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface LargeFigureProps extends Pick<TextProps, 'color' | 'tone' | 'variant'> {
  children: string;
  /** How many cards share the screen's width. */
  columnCount?: number;
}

/** A headline figure that shrinks to stay on one line, because a wrapped amount is easily misread. */
export default function LargeFigure({
  children,
  variant = 'display',
  columnCount = 1,
  ...textProps
}: LargeFigureProps) {
  const { type, space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const availableWidth = useContentWidth() / columnCount - 2 * space.gutter;
  const fittingSize = availableWidth / (children.length * CHARACTER_WIDTH_RATIO * fontScale);
  return (
    <Text {...textProps} variant={variant} style={{ fontSize: Math.min(type[variant].fontSize, fittingSize) }}>
      {children}
    </Text>
  );
}

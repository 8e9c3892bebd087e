import { Children, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

/** Above this text size, a figure no longer fits half a row. */
export const LARGE_FONT_SCALE = 1.3;

export function useGridColumnCount(): number {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE ? 1 : 2;
}

interface GridProps {
  children: ReactNode;
  /** For buttons, which take unequal widths or a second row rather than wrap their labels. */
  isSizedByContent?: boolean;
}

/** Two equal columns, or one when text is enlarged. */
export default function Grid({ children, isSizedByContent }: GridProps) {
  const styles = useStyles();
  const flexBasis = useGridColumnCount() === 1 ? '100%' : '40%';
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, !isSizedByContent && { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
}));

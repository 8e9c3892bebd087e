import type { ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

interface ToolbarProps {
  children: ReactNode;
}

/** Controls that stay in position beside scrolling content. */
export default function Toolbar({ children }: ToolbarProps) {
  return <View style={useStyles().toolbar}>{children}</View>;
}

const useStyles = makeStyles(({ space }) => ({
  toolbar: { paddingHorizontal: space.gutter, paddingVertical: space.xs, gap: space.sm },
}));

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

import ScreenRefreshControl from './ScreenRefreshControl';

interface ScrollBodyProps {
  isRefreshable?: boolean;
  children: ReactNode;
}

export default function ScrollBody({ isRefreshable, children }: ScrollBodyProps) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={isRefreshable ? <ScreenRefreshControl /> : undefined}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.section, gap: space.section },
}));

import type { ReactNode } from 'react';

import BellButton from '@/components/notifications/BellButton';
import RefreshButton from '@/components/ui/RefreshButton';
import ScreenFrame from '@/components/ui/ScreenFrame';
import TitleBar from '@/components/ui/TitleBar';

interface TabScreenProps {
  title: string;
  isRefreshable?: boolean;
  children: ReactNode;
}

/** A tab's first screen. */
export default function TabScreen({ title, isRefreshable, children }: TabScreenProps) {
  return (
    <ScreenFrame
      hasTabBar
      header={<TitleBar title={title} leading={isRefreshable && <RefreshButton />} trailing={<BellButton />} />}
    >
      {children}
    </ScreenFrame>
  );
}

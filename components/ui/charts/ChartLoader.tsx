import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';

interface ChartLoaderProps {
  height: number;
  /** What the chart shows, for screen readers. */
  summary: string;
  /** A lazy component, because Skia's modules must not be evaluated before its engine has loaded. */
  children: ReactNode;
}

export default function ChartLoader({ height, summary, children }: ChartLoaderProps) {
  const { loadChartEngine } = useServices().platform;
  const [isEngineReady, setIsEngineReady] = useState(!loadChartEngine);

  useEffect(() => {
    loadChartEngine?.().then(() => setIsEngineReady(true), ignoreError);
  }, [loadChartEngine]);

  return (
    <View accessible role="img" aria-label={summary} style={{ height }}>
      <Suspense>{isEngineReady && children}</Suspense>
    </View>
  );
}

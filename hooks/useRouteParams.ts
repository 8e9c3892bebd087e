import { normalizeSymbol } from '@tonkla/domain/symbols';
import { router, useLocalSearchParams } from 'expo-router';

export function useSymbolParam(): string {
  return normalizeSymbol(useLocalSearchParams<{ symbol: string }>().symbol);
}

export function useIdParam(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** Keeps a screen's segment in its route, so that links and notifications can open one. */
export function useSegmentParam<Segment extends string>(
  segments: readonly [Segment, ...Segment[]],
): [Segment, (segment: Segment) => void] {
  const params = useLocalSearchParams<{ segment?: string }>();
  return [
    segments.find((segment) => segment === params.segment) ?? segments[0],
    (segment) => router.setParams({ segment }),
  ];
}

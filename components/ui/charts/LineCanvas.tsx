import { Circle, DashPathEffect, Line as Rule, LinearGradient, Rect, vec } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Area, CartesianChart, Line, useChartPressState } from 'victory-native';

const DOMAIN_PADDING = { top: 8, bottom: 8, left: 2, right: 6 };

interface LineCanvasProps {
  values: number[];
  /** Drawn as a dashed rule. */
  baseline?: number;
  /** A six-digit hex colour. */
  color: string;
  ruleColor: string;
  /** Receives the index under the finger, or -1 when it lifts. */
  onScrub(index: number): void;
}

function LineCanvas({ values, baseline, color, ruleColor, onScrub }: LineCanvasProps) {
  const { state, isActive } = useChartPressState({ x: 0, y: { price: 0 } });
  // Points are evenly spaced, so nights and weekends leave no gaps.
  const data = useMemo(() => values.map((price, index) => ({ index, price })), [values]);
  const plottedValues = baseline === undefined ? values : [...values, baseline];
  // The margin keeps the domain from being empty when the price never moved.
  const domain: [number, number] = [Math.min(...plottedValues) - 0.001, Math.max(...plottedValues) + 0.001];

  useAnimatedReaction(
    () => (state.isActive.value ? state.matchedIndex.value : -1),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(onScrub, index);
    },
  );

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['price']}
      domain={{ y: domain }}
      domainPadding={DOMAIN_PADDING}
      xAxis={{ lineWidth: 0 }}
      yAxis={[{ lineWidth: 0 }]}
      frame={{ lineWidth: 0 }}
      chartPressState={state}
    >
      {({ points, yScale, chartBounds: { left, right, top, bottom } }) => (
        <>
          <Area points={points.price} y0={bottom}>
            <LinearGradient start={vec(0, top)} end={vec(0, bottom)} colors={[`${color}40`, `${color}00`]} />
          </Area>
          {baseline !== undefined && (
            <Rule
              p1={vec(left, yScale(baseline))}
              p2={vec(right, yScale(baseline))}
              color={ruleColor}
              opacity={0.5}
              strokeWidth={1}
            >
              <DashPathEffect intervals={[3, 4]} />
            </Rule>
          )}
          <Line points={points.price} color={color} strokeWidth={2} strokeJoin="round" strokeCap="round" />
          {isActive && <Rect x={state.x.position} y={top} width={1} height={bottom - top} color={ruleColor} />}
          {isActive && <Circle cx={state.x.position} cy={state.y.price.position} r={5} color={color} />}
        </>
      )}
    </CartesianChart>
  );
}

export default memo(LineCanvas);

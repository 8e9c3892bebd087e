import { useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { useContentWidth } from '@/hooks/useContentWidth';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import type { ChoiceProps } from './choiceProps';
import Pill from './Pill';

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  isSubtle?: boolean;
}

/** Pills that scroll through the enclosing gutter to the edges of the screen, or wrap if the app is a centred column. */
export default function Segments<Value extends string | number>({
  label,
  values,
  selected,
  getLabel,
  onSelect,
  isSubtle,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const contentWidth = useContentWidth();
  const isCentered = useWindowDimensions().width > useTheme().size.maxContentWidth;
  const scrollView = useRef<ScrollView>(null);
  const [centersByValue, setCentersByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedCenter = centersByValue[selected];

  useEffect(() => {
    if (selectedCenter !== undefined)
      scrollView.current?.scrollTo({ x: Math.max(0, selectedCenter - contentWidth / 2) });
  }, [selectedCenter, contentWidth]);

  function recordCenter(value: Value, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    const center = layout.x + layout.width / 2;
    if (layout.width > 0 && center !== centersByValue[value])
      setCentersByValue((centers) => ({ ...centers, [value]: center }));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <View
        role="tablist"
        aria-label={label}
        style={[styles.pills, isCentered && [styles.wrapping, { width: contentWidth }]]}
      >
        {values.map((value) => (
          <Pill
            key={value}
            role="tab"
            label={getLabel(value)}
            isSelected={value === selected}
            isSubtle={isSubtle}
            onPress={() => onSelect(value)}
            onLayout={(event) => recordCenter(value, event)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  pills: { flexDirection: 'row', columnGap: space.sm, marginHorizontal: space.gutter },
  wrapping: { flexWrap: 'wrap', columnGap: space.xs },
}));

import { Bar } from 'react-native-progress';

import { useTheme } from '@/utils/themeContext';

import Caption from './Caption';
import Column from './Column';
import Row from './Row';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Says the same in words. */
  label: string;
}

export default function ProgressBar({ fraction, label }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <Row>
      <Column isFlexible>
        <Bar
          progress={fraction}
          width={null}
          height={6}
          borderWidth={0}
          animated={false}
          color={colors.accent}
          unfilledColor={colors.muted}
        />
      </Column>
      <Caption>{label}</Caption>
    </Row>
  );
}

import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import Caption from './Caption';
import Card from './Card';
import { useGridColumnCount } from './Grid';
import IconTile from './IconTile';
import LargeFigure from './LargeFigure';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  unit?: string;
}

export default function FigureCard({ icon, tone, label, value, unit }: FigureCardProps) {
  const columnCount = useGridColumnCount();
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View accessible>
        <Caption>{label}</Caption>
        <LargeFigure variant="title" columnCount={columnCount}>
          {value}
        </LargeFigure>
        {unit !== undefined && <Caption>{unit}</Caption>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});

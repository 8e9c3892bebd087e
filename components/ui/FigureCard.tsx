import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import Caption from './Caption';
import Card from './Card';
import { useGridColumnCount } from './Grid';
import IconTile from './IconTile';
import LargeFigure from './LargeFigure';
import Row from './Row';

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
      <Row isSpread>
        <IconTile icon={icon} tone={tone} />
        {unit !== undefined && <Caption align="right">{unit}</Caption>}
      </Row>
      <View accessible>
        <Caption>{label}</Caption>
        <LargeFigure variant="title" columnCount={columnCount}>
          {value}
        </LargeFigure>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});

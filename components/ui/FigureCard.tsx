import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

import Caption from './Caption';
import Card from './Card';
import IconTile from './IconTile';
import Row from './Row';
import Text from './Text';

interface FigureCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string;
  unit?: string;
}

export default function FigureCard({ icon, tone, label, value, unit }: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <IconTile icon={icon} tone={tone} />
        {unit !== undefined && <Caption align="right">{unit}</Caption>}
      </Row>
      <View accessible>
        <Caption>{label}</Caption>
        <Text variant="title">{value}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
});

import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import Caption from './Caption';
import Text from './Text';

interface TrailingFigureProps {
  value: string;
  caption?: string;
  captionTone?: Tone;
}

export default function TrailingFigure({ value, caption, captionTone }: TrailingFigureProps) {
  return (
    <View>
      <Text variant="bodyStrong" align="right">
        {value}
      </Text>
      {caption !== undefined && (
        <Caption tone={captionTone} align="right">
          {caption}
        </Caption>
      )}
    </View>
  );
}

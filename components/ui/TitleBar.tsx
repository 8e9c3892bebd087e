import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';

import Row from './Row';
import Text from './Text';

interface TitleBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export default function TitleBar({ title, leading, trailing }: TitleBarProps) {
  const styles = useStyles();
  // Equal sides centre the title, but a long title must still leave room for every trailing button.
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <Text role="heading" variant="title" align="center" numberOfLines={2} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing, trailingWidth > 0 && { minWidth: trailingWidth }]}>
        <View style={styles.buttons} onLayout={(event) => setTrailingWidth(event.nativeEvent.layout.width)}>
          {trailing}
        </View>
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: { paddingHorizontal: space.gutter - 2, paddingVertical: space.sm },
  side: { flex: 1, flexDirection: 'row', minWidth: size.touchTarget, minHeight: size.touchTarget },
  buttons: { flexDirection: 'row', gap: space.xs },
  trailing: { justifyContent: 'flex-end' },
}));

import type { ReactNode } from 'react';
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
  return (
    <Row style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <Text role="heading" variant="title" align="center" numberOfLines={2} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: { paddingHorizontal: space.gutter - 2, paddingVertical: space.sm },
  side: { flex: 1, flexDirection: 'row', minWidth: size.touchTarget, minHeight: size.touchTarget },
  trailing: { justifyContent: 'flex-end' },
}));

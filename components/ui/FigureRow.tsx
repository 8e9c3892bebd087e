import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { makeStyles } from '@/utils/makeStyles';

import Caption from './Caption';
import Column from './Column';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface FigureLine {
  label: string;
  value?: string;
  tone?: Tone;
}

interface FigureRowProps {
  title: string;
  value?: string;
  /** Smaller lines under the title. False entries are left out. */
  lines: (FigureLine | false)[];
  leading?: ReactNode;
  /** Shown under the lines. */
  children?: ReactNode;
  onPress?(): void;
}

/** A row of labels and figures. Each line wraps by itself, so a long figure narrows no other line. */
export default function FigureRow({ title, value, lines, leading, children, onPress }: FigureRowProps) {
  const styles = useStyles();

  const content = (
    <View accessible={!onPress} style={styles.row}>
      {leading}
      <Column isFlexible>
        <View style={styles.line}>
          <Text variant="bodyStrong">{title}</Text>
          {value !== undefined && (
            <Text variant="bodyStrong" align="right" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {lines.map(
          (line, index) =>
            line && (
              <View key={index} style={styles.line}>
                <Caption>{line.label}</Caption>
                {line.value !== undefined && (
                  <Caption tone={line.tone} align="right" style={styles.value}>
                    {line.value}
                  </Caption>
                )}
              </View>
            ),
        )}
        {Boolean(children) && <Row style={styles.details}>{children}</Row>}
      </Column>
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.card,
    paddingVertical: space.md,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  value: { flexGrow: 1 },
  details: { marginTop: space.xs },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Column from './Column';
import Row from './Row';
import RowGroup from './RowGroup';
import Skeleton from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  /** The height of a card or picture that precedes the rows. */
  heroHeight?: number;
}

export default function ListSkeleton({ rowCount = 5, heroHeight }: ListSkeletonProps) {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {heroHeight !== undefined && <Skeleton height={heroHeight} />}
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={size.tile} height={size.tile} />
            <Column isFlexible gap="sm">
              <Skeleton width="45%" height={14} />
              <Skeleton width="80%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  list: { gap: space.section },
  row: { paddingHorizontal: space.card, paddingVertical: space.md },
}));

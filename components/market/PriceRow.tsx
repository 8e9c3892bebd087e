import { formatTimeOrDate } from '@tonkla/domain/dateFormat';
import { formatAmount } from '@tonkla/domain/numberFormat';
import type { Quote, Security } from '@tonkla/domain/schemas/market';
import { getSecurityName, isHaltSign, shortenCompanyName } from '@tonkla/domain/securities';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Caption from '@/components/ui/Caption';
import Chip from '@/components/ui/Chip';
import { useGridColumnCount } from '@/components/ui/Grid';
import Row from '@/components/ui/Row';
import Skeleton from '@/components/ui/Skeleton';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useSettings';
import { makeStyles } from '@/utils/makeStyles';

import ChangePill from './ChangePill';

interface PriceRowProps {
  security: Pick<Security, 'symbol' | 'nameTh' | 'nameEn' | 'signs'> & { delisted?: boolean };
  /** Undefined while it is loading. */
  quote: Quote | null | undefined;
  rank?: number;
  /** Replaces the company's name. */
  subtitle?: string;
  onPress(symbol: string): void;
}

function PriceRow({ security, quote, rank, subtitle, onPress }: PriceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const isStacked = useGridColumnCount() === 1;
  const signs = quote?.signs ?? security.signs;

  return (
    <Touchable testID="price-row" onPress={() => onPress(security.symbol)} style={styles.row}>
      {rank !== undefined && (
        <Text variant="bodyStrong" color="accentText" align="center" style={styles.rank}>
          {rank}
        </Text>
      )}
      <View style={[styles.identity, isStacked && styles.stacked]}>
        <Row gap="xs" isWrapping>
          <Text variant="heading">{security.symbol}</Text>
          {signs.map((sign) => (
            <Chip key={sign} label={sign} tone={isHaltSign(sign) ? 'down' : 'warning'} />
          ))}
          {security.delisted && <Chip label={t('security.delisted')} />}
        </Row>
        <Caption numberOfLines={1}>{subtitle ?? shortenCompanyName(getSecurityName(security, language))}</Caption>
      </View>
      <View style={styles.figures}>
        {quote === undefined ? (
          <Skeleton width={88} height={32} />
        ) : (
          <>
            <Row>
              {quote && rank === undefined && <Caption>{formatTimeOrDate(quote.asOf, new Date(), language)}</Caption>}
              <Text variant="heading">{formatAmount(quote?.last)}</Text>
            </Row>
            <ChangePill change={quote?.change ?? null} changePct={quote?.changePct ?? null} />
          </>
        )}
      </View>
    </Touchable>
  );
}

// A poll keeps the identity of unchanged quotes, so only the rows that changed are drawn again.
export default memo(PriceRow);

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.sm + 2,
  },
  rank: { minWidth: space.gutter },
  identity: { flex: 1, minWidth: '30%' },
  stacked: { minWidth: '80%' },
  figures: { alignItems: 'flex-end', marginLeft: 'auto' },
}));

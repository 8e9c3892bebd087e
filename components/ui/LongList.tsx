import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ListResource } from '@/hooks/usePagedResource';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import QueryView from './QueryView';
import ScreenRefreshControl from './ScreenRefreshControl';

const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

// Keeping the position would leave newly published items out of sight above the first row.
const SCROLL_ANCHORING = { disabled: true };

interface LongListProps<Item> extends Pick<FlashListProps<Item>, 'onViewableItemsChanged'> {
  query: ListResource<Item>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` joins the items into one card. `cards` spaces out items that are cards themselves. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  empty: ReactNode;
}

/** A screen-filling list that mounts only the rows in view, and loads further pages as its end nears. */
export default function LongList<Item>({
  query,
  getKey,
  renderItem,
  layout = 'rows',
  header,
  footer,
  skeleton,
  empty,
  ...listProps
}: LongListProps<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const items = query.data ?? [];

  function getItemStyle(index: number): StyleProp<ViewStyle> {
    if (layout === 'cards') return index === 0 ? styles.firstCard : styles.card;
    return [styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow];
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => <View style={getItemStyle(index)}>{renderItem(item)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      viewabilityConfig={VIEWABILITY_CONFIG}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={<ScreenRefreshControl />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isLoadingMore && <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />}
          {footer}
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  content: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  header: { gap: space.card, paddingBottom: space.md },
  footer: { gap: space.card, paddingTop: space.card, paddingBottom: space.sm },
  firstCard: { paddingTop: space.xs },
  card: { paddingTop: space.card },
  row: { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: 1, borderTopWidth: 0 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

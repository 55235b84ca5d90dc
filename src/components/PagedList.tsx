import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PagedQueryState } from '@/hooks/usePagedQuery';
import { createStyles, radius, spacing } from '@/theme';

import { Divider } from './Divider';
import { QueryContent } from './QueryContent';

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderRow(item: Item): ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Room under the last row, for a floating button. */
  bottomSpace?: number;
}

/** A virtualized list drawn as one card. Its parent must not scroll. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderRow, emptyState, header, bottomSpace = 0 } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const items = query.data ?? [];
  const headerView = header && <View style={styles.header}>{header}</View>;

  if (items.length === 0 || query.error) {
    return (
      <ScrollView
        contentContainerStyle={styles.emptyContent}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        {headerView}
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={headerView}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: spacing.xxl + insets.bottom + bottomSpace,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { marginBottom: spacing.md },
  emptyContent: { flexGrow: 1, padding: spacing.lg },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));

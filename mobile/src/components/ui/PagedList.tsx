import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/api';
import { loadNextPage } from '../../services/cache/loadNextPage';
import { SPACING } from '../../theme';
import { QueryFallback } from './QueryFallback';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
}

/** A list with pull to refresh, further pages on scroll, and its loading, failed, offline and empty states. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().then(() => setIsRefreshing(false));
  }

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const refreshProps = {
    refreshing: isRefreshing && query.isFetching,
    onRefresh: refreshList,
  };
  if (query.data.length === 0) {
    return (
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.emptyContent}
      >
        {emptyState}
      </ScrollView>
    );
  }
  const nextPageQuery = {
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: () => loadNextPage(query),
  };
  return (
    <FlashList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <View testID="list-item" style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      ListFooterComponent={
        query.hasNextPage ? <QueryFallback query={nextPageQuery} /> : null
      }
      onEndReached={() => void loadNextPage(query)}
      {...refreshProps}
      // Otherwise a new first item appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.smallGap },
  emptyContent: { flexGrow: 1 },
  item: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});

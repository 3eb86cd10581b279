import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyView, type EmptyViewProps } from '@/components/feedback/EmptyView';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { QueryFallback, type QueryState } from '@/components/feedback/QueryFallback';
import { Spinner } from '@/components/feedback/Spinner';
import { useConnectionStatus } from '@/hooks/useConnection';
import { SPACING } from '@/theme';

interface ListQuery<Item> extends QueryState {
  data: Item[] | undefined;
  isFetching: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface QueryListProps<Item> {
  /** The result of `useQuery` or `useInfiniteQuery`, with the items as `data`. */
  query: ListQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyViewProps;
  header?: ReactElement;
}

/** A list with skeleton, empty, error and offline states, pull to refresh and paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: QueryListProps<Item>) {
  const insets = useSafeAreaInsets();
  const isOffline = useConnectionStatus() === 'offline';
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList() {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  // Offline, the connection banner already explains a failed refetch.
  const refetchError = query.data && !isOffline ? query.error : null;

  // FlashList 2 throws if a row's layout event arrives after the list has shrunk, as Active's can.
  return (
    <FlatList
      data={query.data}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      keyExtractor={(item) => item.id}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing && query.isFetching}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom: insets.bottom + SPACING.xs }}
      ListHeaderComponent={
        <>
          {header && <View style={styles.item}>{header}</View>}
          {refetchError && (
            <View style={styles.item}>
              <ErrorNotice error={refetchError} onRetry={refreshList} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.item}>
          {query.data ? <EmptyView {...empty} /> : <QueryFallback query={query} />}
        </View>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

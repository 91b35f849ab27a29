import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/ui/divider';
import { SkeletonList } from '@/ui/skeleton';
import { spacing } from '@/ui/tokens';

import { useCommonStrings } from './common.i18n';
import { QueryError } from './query-view';

// The default keeps the scroll position, which would hide a new item above the first row.
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: 40 };

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactElement;
}

/** Fills a page that is neither scrollable nor padded, and loads the next page at its end. */
export function PagedList<Item extends { id: string | number }>({
  query,
  emptyState,
  renderRow,
}: PagedListProps<Item>): ReactElement {
  const t = useCommonStrings();
  const { data: items, error, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  if (items === undefined) {
    return error ? (
      <QueryError query={query} />
    ) : (
      <View style={styles.skeleton}>
        <SkeletonList label={t('loading')} />
      </View>
    );
  }
  if (items.length === 0) {
    return emptyState;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={
        isFetchingNextPage ? <SkeletonList label={t('loading')} rowCount={1} /> : null
      }
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      onEndReached={() => {
        if (hasNextPage && !isFetching) {
          void fetchNextPage();
        }
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.sm },
});

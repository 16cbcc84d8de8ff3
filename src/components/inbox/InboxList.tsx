import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { startTransition, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import type { PagedQuery } from '../../api/usePagedQuery';
import { useInboxFilterOptions } from '../../messaging/inboxFilter';
import { sizes, spacing } from '../../theme';
import { FreezeOnBlur } from '../system/FreezeOnBlur';
import { usePullToRefresh } from '../system/usePullToRefresh';
import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from '../ui';
import { InboxHeader, type InboxHeaderProps } from './InboxHeader';

/** Rows within this distance of the viewport are rendered ahead of a scroll. */
const DRAW_DISTANCE = 250;
/** A screen of rows. With its default of 2, FlashList lays out the first screen five times. */
const FIRST_BATCH_SIZE = 10;

interface ItemListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  query: Omit<PagedQuery<unknown>, 'items'> & { items: Item[] };
  /** The height of a skeleton row. */
  rowHeight?: number;
}

interface InboxListProps<Item>
  extends ItemListProps<Item>, Omit<InboxHeaderProps, 'hasFilterChips'> {
  /** The plural that error and filter texts use. Defaults to `title` in lower case. */
  itemName?: string;
  /** Replaces the list, the filter chips and `fab` while the tab has no items at all. */
  emptyState: ReactNode;
  fab?: ReactNode;
}

/** An Inbox tab: its header, its paged list, and the loading, error and empty states. */
export function InboxList<Item>({
  title,
  offlineMessage,
  itemName = title.toLowerCase(),
  emptyState,
  fab,
  ...listProps
}: InboxListProps<Item>) {
  const { selectedOption, isFiltered, clearFilter } = useInboxFilterOptions();
  const { items, isPending, error, refetch } = listProps.query;
  const isTabEmpty = items.length === 0 && !isPending && !error && !isFiltered;

  function renderContent() {
    if (items.length > 0) {
      // The key returns the list to its top when the filter changes.
      return <ItemList key={selectedOption.id} {...listProps} />;
    }
    if (isPending) {
      return <ListSkeleton rowHeight={listProps.rowHeight} />;
    }
    if (error) {
      return (
        <ErrorState
          title={`Couldn’t load your ${itemName}`}
          message={getErrorText(error)}
          onRetry={refetch}
        />
      );
    }
    if (isFiltered) {
      return (
        <EmptyState
          icon="funnel"
          title={`Nothing in “${selectedOption.name}”`}
          message={`Clear the filter to see all your ${itemName}.`}
        >
          <Button variant="soft" label="Clear filter" onPress={clearFilter} />
        </EmptyState>
      );
    }
    return emptyState;
  }

  // The button of an error or an empty filter must stay clear of the FAB.
  const isAboveFab = Boolean(fab) && items.length === 0 && !isPending && !isTabEmpty;
  return (
    <FreezeOnBlur>
      <Screen
        header={
          <InboxHeader title={title} offlineMessage={offlineMessage} hasFilterChips={!isTabEmpty} />
        }
      >
        <View style={[styles.fill, isAboveFab && styles.aboveFab]}>{renderContent()}</View>
        {!isTabEmpty && fab}
      </Screen>
    </FreezeOnBlur>
  );
}

function ItemList<Item>({ query, rowHeight, ...listProps }: ItemListProps<Item>) {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [isDrawn, setIsDrawn] = useState(false);
  useScrollToTop(listRef);

  function renderFooter() {
    if (query.isLoadingMore) {
      return <ListSkeleton rowCount={1} rowHeight={rowHeight} />;
    }
    return query.hasMore && query.error ? (
      <Button variant="text" icon="refresh" label="Load more" onPress={query.loadMore} />
    ) : null;
  }

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={query.items}
      // Rows outside the viewport must not delay the first frame.
      drawDistance={isDrawn ? DRAW_DISTANCE : 0}
      onLoad={() => startTransition(() => setIsDrawn(true))}
      overrideProps={{ initialDrawBatchSize: FIRST_BATCH_SIZE }}
      // Otherwise a new first row would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      // A covered list can measure as empty, and then reports its end.
      onEndReached={() => navigation.isFocused() && query.loadMore()}
      onEndReachedThreshold={1}
      {...pullToRefresh}
      ListFooterComponent={renderFooter()}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aboveFab: { paddingBottom: spacing.xxxl },
  content: { paddingBottom: sizes.listEndPadding },
});

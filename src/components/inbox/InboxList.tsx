import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '../../api/errorTexts';
import type { PagedQuery } from '../../api/usePagedQuery';
import { useInboxFilterOptions } from '../../messaging/inboxFilter';
import { sizes } from '../../theme';
import { FreezeOnBlur } from '../system/FreezeOnBlur';
import { usePullToRefresh } from '../system/usePullToRefresh';
import { Button, EmptyState, ErrorState, ListSkeleton, Screen } from '../ui';
import { InboxHeader, type InboxHeaderProps } from './InboxHeader';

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

  return (
    <Screen
      header={
        <InboxHeader title={title} offlineMessage={offlineMessage} hasFilterChips={!isTabEmpty} />
      }
    >
      <FreezeOnBlur>{renderContent()}</FreezeOnBlur>
      {!isTabEmpty && fab}
    </Screen>
  );
}

function ItemList<Item>({ query, rowHeight, ...listProps }: ItemListProps<Item>) {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const pullToRefresh = usePullToRefresh(query.refetch);
  useScrollToTop(listRef);

  const nextPagePlaceholder = query.error ? (
    <Button variant="text" icon="refresh" label="Load more" onPress={query.loadMore} />
  ) : (
    <ListSkeleton rowCount={1} rowHeight={rowHeight} />
  );

  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={query.items}
      // Otherwise a new first row would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      // A covered list can measure as empty, and then reports its end.
      onEndReached={() => navigation.isFocused() && query.loadMore()}
      onEndReachedThreshold={1}
      {...pullToRefresh}
      ListFooterComponent={query.hasMore ? nextPagePlaceholder : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: sizes.listEndPadding },
});

import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from './types';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the previous key's items on screen while a new filter or search loads. */
  keepPreviousItems?: boolean;
  /** False keeps the result out of the offline cache. */
  persist?: boolean;
}

/** Reads a cursor-paged list. Pass `loadMore` to the list's `onEndReached`. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepPreviousItems,
  persist,
}: PagedQueryOptions<Item>) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    // Null, unlike undefined, survives the JSON round trip through the offline cache.
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
    enabled,
    meta: { persist },
  });
  const { data, error, isPending, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  function loadMore() {
    if (!hasNextPage) {
      return;
    }
    fetchNextPage({ cancelRefetch: false }).then((result) => {
      // During a refetch, that call only awaits the refetch, and a list reports its end only once.
      if (result.isSuccess && result.data.pages.length === data?.pages.length) {
        fetchNextPage({ cancelRefetch: false });
      }
    });
  }

  return {
    items,
    error,
    isPending,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
    refetch,
  };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

/** Applies `updateItems` to each cached page of every paged query whose key starts with `queryKey`. */
export function updatePagedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}

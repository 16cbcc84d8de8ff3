import { queryOptions, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import type { Page } from '../api/types';
import { updatePagedItems } from '../api/usePagedQuery';
import { NO_FILTER, type InboxFilter } from './inboxFilter';
import type { Thread } from './models';

type ThreadPages = InfiniteData<Page<Thread>>;

export const THREADS_QUERY_KEY = ['threads'];
const LISTS_QUERY_KEY = [...THREADS_QUERY_KEY, 'list'];
const UNFILTERED_LIST_QUERY_KEY = [...LISTS_QUERY_KEY, 'all'];
const FILTERED_LISTS_QUERY_KEY = [...LISTS_QUERY_KEY, 'filtered'];

export function getThreadListQueryKey(filter: InboxFilter) {
  return filter === NO_FILTER ? UNFILTERED_LIST_QUERY_KEY : [...FILTERED_LISTS_QUERY_KEY, filter];
}

function getThreadQueryKey(remoteNumber: string) {
  return [...THREADS_QUERY_KEY, 'byNumber', remoteNumber];
}

export function findCachedThread(
  queryClient: QueryClient,
  remoteNumber: string,
): Thread | undefined {
  return (
    queryClient.getQueryData<Thread>(getThreadQueryKey(remoteNumber)) ??
    queryClient
      .getQueriesData<ThreadPages>({ queryKey: LISTS_QUERY_KEY })
      .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
      .find((thread) => thread.remoteNumber === remoteNumber)
  );
}

/** The thread with a number. The server creates it if needed; it stays unlisted until it has a text. */
export function getThreadQueryOptions(
  api: ApiClient,
  queryClient: QueryClient,
  remoteNumber: string,
) {
  return queryOptions<Thread>({
    queryKey: getThreadQueryKey(remoteNumber),
    queryFn: () => getData(api.POST('/threads', { body: { remoteNumber } })),
    initialData: () => findCachedThread(queryClient, remoteNumber),
  });
}

function compareNewestFirst(first: Thread, second: Thread): number {
  const getTime = ({ lastMessage }: Thread) => (lastMessage ? Date.parse(lastMessage.at) : 0);
  return getTime(second) - getTime(first);
}

function replaceThread(threads: Thread[], thread: Thread): Thread[] {
  return threads.map((item) => (item.id === thread.id ? thread : item));
}

/** Moves `thread` to its sorted position. It is left out when unlisted or beyond the loaded pages. */
export function upsertThread(pages: Page<Thread>[], thread: Thread): Page<Thread>[] {
  const isListed = thread.lastMessage && !thread.blocked;
  const targetPage = pages.find(
    ({ items, nextCursor }) =>
      !nextCursor || items.some((item) => compareNewestFirst(thread, item) <= 0),
  );
  return pages.map((page) => {
    if (!isListed || page !== targetPage) {
      return { ...page, items: page.items.filter(({ id }) => id !== thread.id) };
    }
    const isOnPage = page.items.some(({ id }) => id === thread.id);
    const items = isOnPage ? replaceThread(page.items, thread) : [thread, ...page.items];
    return { ...page, items: items.sort(compareNewestFirst) };
  });
}

/** Writes `thread` to every cached query that shows it, without any request. */
export function patchThread(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData<Thread>(
    getThreadQueryKey(thread.remoteNumber),
    (cachedThread) => cachedThread && thread,
  );
  queryClient.setQueryData<ThreadPages>(
    UNFILTERED_LIST_QUERY_KEY,
    (data) => data && { ...data, pages: upsertThread(data.pages, thread) },
  );
  updatePagedItems<Thread>(queryClient, FILTERED_LISTS_QUERY_KEY, (threads) =>
    replaceThread(threads, thread),
  );
}

/** Caches a state of `thread` that the server has committed. */
export function storeThread(queryClient: QueryClient, thread: Thread): void {
  patchThread(queryClient, thread);
  // Only the server decides which threads match a filter.
  queryClient.invalidateQueries({ queryKey: FILTERED_LISTS_QUERY_KEY });
  // A response that is already in flight would overwrite the patch.
  for (const queryKey of [UNFILTERED_LIST_QUERY_KEY, getThreadQueryKey(thread.remoteNumber)]) {
    queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  }
}

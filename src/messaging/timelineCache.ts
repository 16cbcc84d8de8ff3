import {
  infiniteQueryOptions,
  skipToken,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import { updatePagedItems } from '../api/usePagedQuery';
import type { Message, TimelineItem } from './models';

/** The prefix of the keys of a thread's timelines. */
export function getTimelinesQueryKey(threadId: string | undefined) {
  return ['threadTimelines', threadId];
}

function getTimelineQueryKey(threadId: string | undefined, aroundMessageId = 'latest') {
  return [...getTimelinesQueryKey(threadId), aroundMessageId];
}

/** Pages run newest first. They start at the latest item, or around `aroundMessageId`. */
export function getTimelineQueryOptions(
  api: ApiClient,
  threadId: string | undefined,
  aroundMessageId?: string,
) {
  return infiniteQueryOptions({
    queryKey: getTimelineQueryKey(threadId, aroundMessageId),
    queryFn: threadId
      ? ({ pageParam: cursor }) =>
          getData(
            api.GET('/threads/{id}/timeline', {
              params: { path: { id: threadId }, query: cursor ? { cursor } : { aroundMessageId } },
            }),
          )
      : skipToken,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    getPreviousPageParam: (page) => page.previousCursor,
    meta: { persist: !aroundMessageId },
  });
}

/** Appends `message` to its thread's latest timeline, unless an event has already fetched it. */
export function addTimelineMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getTimelineQueryKey(message.threadId);
  updatePagedItems<TimelineItem>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex > 0 || items.some((item) => item.type === 'message' && item.message.id === message.id)
      ? items
      : [{ type: 'message', message }, ...items],
  );
  // The refetch settles the order, and replaces a response in flight that lacks the message.
  queryClient.invalidateQueries({ queryKey });
}

/** Drops the older pages of a thread's latest timeline, each of which a refetch would request. */
export function trimTimeline(queryClient: QueryClient, threadId: string | undefined): void {
  queryClient.setQueryData<InfiniteData<unknown>>(getTimelineQueryKey(threadId), (data) =>
    data && data.pages.length > 1
      ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
      : undefined,
  );
}

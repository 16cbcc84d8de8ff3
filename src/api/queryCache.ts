import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { activeAccountStorage } from '../lib/accountStore';
import { CACHE_LIFETIME_MS } from './queryClient';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
  }
}

const MAX_PERSISTED_PAGE_COUNT = 2;
/** Android cannot read a value above about 2 MB, and a UTF-16 unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const data = isInfiniteData(query.state.data)
    ? {
        pages: query.state.data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: query.state.data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : query.state.data;
  return { ...query, state: { ...query.state, data, status: 'success', error: null } };
}

/** Selects the queries that fit in MAX_CACHE_LENGTH: those on screen first, then the newest. */
function selectQueries(queryClient: QueryClient, queries: DehydratedQuery[]): DehydratedQuery[] {
  const getPriority = ({ queryHash, state }: DehydratedQuery) =>
    queryClient.getQueryCache().get(queryHash)?.isActive()
      ? Number.MAX_SAFE_INTEGER
      : state.dataUpdatedAt;
  const candidates = queries.map(trimQuery).sort((a, b) => getPriority(b) - getPriority(a));

  const selectedQueries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      selectedQueries.push(query);
      remainingLength -= length;
    }
  }
  return selectedQueries;
}

/** Options that keep the active account's cache on the phone, so that it is readable offline. */
export function createPersistOptions(
  queryClient: QueryClient,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: activeAccountStorage,
      key: 'queries',
      serialize: (cache) =>
        JSON.stringify({
          ...cache,
          clientState: {
            mutations: [],
            queries: selectQueries(queryClient, cache.clientState.queries),
          },
        }),
    }),
    maxAge: CACHE_LIFETIME_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

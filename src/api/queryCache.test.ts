import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { loadAccountStores } from '../lib/accountStore';
import { createPersistOptions, MAX_CACHE_LENGTH } from './queryCache';
import { createQueryClient } from './queryClient';

/** Persists `queryClient` and returns the client of the next launch. */
async function relaunchClient(queryClient: QueryClient): Promise<QueryClient> {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(queryClient) });
  const nextClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: nextClient, ...createPersistOptions(nextClient) });
  return nextClient;
}

beforeEach(() => loadAccountStores('user-1'));

test('data whose refetch failed is still persisted', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['labels'], ['Clients']);
  await queryClient.prefetchQuery({
    queryKey: ['labels'],
    queryFn: () => Promise.reject(new Error('refused')),
    staleTime: 0,
  });

  expect((await relaunchClient(queryClient)).getQueryData(['labels'])).toEqual(['Clients']);
});

test('a query can opt out of persistence', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey: ['search'],
    queryFn: () => 'result',
    meta: { persist: false },
  });

  expect((await relaunchClient(queryClient)).getQueryData(['search'])).toBeUndefined();
});

test('only the first two pages of a list are persisted', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['threads'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });

  expect((await relaunchClient(queryClient)).getQueryData(['threads'])).toEqual({
    pages: [1, 2],
    pageParams: [null, 'b'],
  });
});

test('a full cache drops its oldest query', async () => {
  const queryClient = createQueryClient();
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH / 2);
  queryClient.setQueryData(['older'], largeData, { updatedAt: 1 });
  queryClient.setQueryData(['newer'], largeData, { updatedAt: 2 });

  const queries = (await relaunchClient(queryClient)).getQueryCache().getAll();

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['newer']]);
});

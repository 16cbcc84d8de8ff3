import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createQueryClient } from './queryClient';

const queryKey = ['threads'];

function buildQueryFn() {
  return jest.fn().mockResolvedValueOnce('outdated').mockResolvedValue('current');
}

test('an invalidation during the first fetch causes a second fetch', async () => {
  const queryClient = createQueryClient();
  new QueryObserver(queryClient, { queryKey, queryFn: buildQueryFn() }).subscribe(jest.fn());

  await queryClient.invalidateQueries();

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('current'));
});

test('an invalidation during the retry of a failed first fetch causes another fetch', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => Promise.reject(new Error('refused')),
  });
  new QueryObserver(queryClient, { queryKey, queryFn: buildQueryFn() }).subscribe(jest.fn());

  await queryClient.invalidateQueries();

  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('current'));
});

test('an invalidation during a prefetch leaves its response stale', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, 'cached');
  const prefetch = queryClient.prefetchQuery({ queryKey, queryFn: buildQueryFn(), staleTime: 0 });

  await queryClient.invalidateQueries();
  await prefetch;

  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

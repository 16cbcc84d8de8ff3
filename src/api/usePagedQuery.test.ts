import { act, waitFor } from '@testing-library/react-native';

import { renderAppHook } from '../../dev/testing/render';
import { createTestApp } from '../../dev/testing/testApp';
import { usePagedQuery } from './usePagedQuery';

async function fetchPage(cursor: string | undefined) {
  return cursor === 'second'
    ? { items: ['c'], nextCursor: null }
    : { items: ['a', 'b'], nextCursor: 'second' };
}

async function renderFirstPage() {
  const { result } = await renderAppHook(createTestApp(), () =>
    usePagedQuery({ queryKey: ['letters'], fetchPage }),
  );
  await waitFor(() => expect(result.current.hasMore).toBe(true));
  return result;
}

test('loadMore appends the page at the next cursor', async () => {
  const result = await renderFirstPage();

  act(() => result.current.loadMore());

  await waitFor(() =>
    expect(result.current).toMatchObject({ items: ['a', 'b', 'c'], hasMore: false }),
  );
});

test('loadMore during a refetch appends the next page after it', async () => {
  const result = await renderFirstPage();

  act(() => {
    result.current.refetch();
    result.current.loadMore();
  });

  await waitFor(() => expect(result.current.items).toEqual(['a', 'b', 'c']));
});

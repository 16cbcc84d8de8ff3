import type { PagedQuery } from '../../api/usePagedQuery';
import { Button } from '../ui';

/** Ends a paged list: a spinner while the next page loads, and "Load more" after a failure. */
export function NextPageFooter({ query }: { query: PagedQuery<unknown> }) {
  return (
    query.hasMore && (
      <Button
        variant="text"
        icon="refresh"
        label="Load more"
        isLoading={!query.error}
        onPress={query.loadMore}
      />
    )
  );
}

import { QueryClient, type QueryClientConfig } from '@tanstack/react-query';

import { isTransientError } from './errors';

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;

/**
 * An invalidation restarts a running fetch only for an observed query that has data. Any other
 * fetch continues and marks its query as fresh, although its response may predate the change. This
 * client invalidates such a query again once that response has arrived.
 */
class ReinvalidatingQueryClient extends QueryClient {
  private readonly outdatedQueryHashes = new Set<string>();

  constructor(config: QueryClientConfig) {
    super(config);
    this.getQueryCache().subscribe((event) => {
      const isResponse =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isResponse && this.outdatedQueryHashes.delete(event.query.queryHash)) {
        this.invalidateQueries({ queryKey: event.query.queryKey, exact: true });
      }
    });
  }

  override invalidateQueries(...[filters, options]: Parameters<QueryClient['invalidateQueries']>) {
    for (const query of this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
      if (query.state.data === undefined || !query.isActive()) {
        this.outdatedQueryHashes.add(query.queryHash);
      }
    }
    return super.invalidateQueries(filters, options);
  }
}

export function createQueryClient(): QueryClient {
  return new ReinvalidatingQueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        refetchOnWindowFocus: 'always',
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // An offline change fails at once with "No connection". Only the outbox defers work.
      mutations: { networkMode: 'always' },
    },
  });
}

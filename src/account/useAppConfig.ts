import { queryOptions, useQuery } from '@tanstack/react-query';

import { getData, type ApiClient } from '../api/client';
import { useApi } from '../api/useApi';

export function getAppConfigQueryOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['config'],
    queryFn: () => getData(api.GET('/config')),
    // Offline it fails instead of pausing, so that a link that needs it can say why nothing opens.
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}

/** The operator's price, legal pages, countries and sign-in providers. */
export function useAppConfig() {
  return useQuery(getAppConfigQueryOptions(useApi()));
}

import { useQuery } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { CONTACTS_QUERY_KEY } from './contactCache';
import type { Label } from './types';

/** The owner's labels, oldest first. */
export function useLabels() {
  const api = useApi();
  return useQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'labels'],
    queryFn: async () => (await getData(api.GET('/labels'))).items,
    // Every list row reads this query, and events keep it current, so mounting must not refetch it.
    staleTime: Infinity,
  });
}

export function useLabelsById(labelIds: readonly string[] = []): Label[] {
  const { data: labels = [] } = useLabels();
  return labels.filter((label) => labelIds.includes(label.id));
}

/** Drops the IDs of labels that were deleted after they were chosen, which the server refuses. */
export function useExistingLabelIds(labelIds: string[]): string[] {
  const labels = useLabels().data;
  return labels ? labelIds.filter((id) => labels.some((label) => label.id === id)) : labelIds;
}

import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Moment } from 'moment';
import { useEffect } from 'react';

import { useBusinessNumber } from '../account/useAccount';
import { getData } from '../api/client';
import { useServerEvent } from '../api/events';
import type { Schemas } from '../api/types';
import { useApi } from '../api/useApi';
import { toZonedTime } from '../lib/timeZone';
import { useNow } from '../lib/useNow';

export type AvailabilityUpdate = Partial<Omit<Schemas['Availability'], 'lineStatus'>>;

export type Availability = Schemas['Availability'] & {
  /** The server's current time, in the business's zone. */
  now: Moment;
};

const AVAILABILITY_KEY = ['availability'];
/** A longer delay would overflow the timer and fire at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function useAvailabilityQuery() {
  const api = useApi();
  return useQuery({ queryKey: AVAILABILITY_KEY, queryFn: () => getData(api.GET('/availability')) });
}

/**
 * Returns the settings with every pending update applied, so a failed update reverts by itself.
 * An account whose number was released has none, whatever the cache holds.
 */
export function useAvailability() {
  const { data, dataUpdatedAt, error, refetch } = useAvailabilityQuery();
  const pendingUpdates = useMutationState({
    filters: { mutationKey: AVAILABILITY_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const hasNumber = useBusinessNumber() !== null;
  const elapsedMs = Math.max(0, useNow() - dataUpdatedAt);

  const availability: Availability | undefined = data && {
    ...Object.assign({}, data, ...pendingUpdates),
    now: toZonedTime(data.lineStatus.evaluatedAt, data.timezone).add(elapsedMs),
  };
  return { availability: hasNumber ? availability : undefined, hasNumber, error, refetch };
}

/** Sends only the changed fields. Updates reach the server in the order in which they were made. */
export function useUpdateAvailability(onError?: (error: Error) => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: AVAILABILITY_KEY,
    scope: { id: 'availability' },
    mutationFn: (body: AvailabilityUpdate) => getData(api.PUT('/availability', { body })),
    onSuccess: (availability) => queryClient.setQueryData(AVAILABILITY_KEY, availability),
    onError,
  });
}

/** Refetches after a change on the server, and when the line status is due to change. */
export function useAvailabilitySync(): void {
  const { data, refetch } = useAvailabilityQuery();
  const lineStatus = data?.lineStatus;

  useServerEvent('availability_changed', () => refetch());
  // The line status depends on the subscription, and the default replies on the display name.
  useServerEvent('account_changed', () => refetch());

  useEffect(() => {
    if (!lineStatus?.changesAt) {
      return;
    }
    const delayMs = Date.parse(lineStatus.changesAt) - Date.parse(lineStatus.evaluatedAt);
    const timer = setTimeout(() => refetch(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
    return () => clearTimeout(timer);
  }, [lineStatus, refetch]);
}

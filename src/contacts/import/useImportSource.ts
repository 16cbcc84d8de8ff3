import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useBusinessCountry } from '../../account/useAccount';
import { getData } from '../../api/client';
import { useApi } from '../../api/useApi';
import { useServices } from '../../services/useServices';
import { buildImportEntries, type ImportRecord } from './importEntries';

const SQUARE_QUERY_KEY = ['importSource', 'square'];

/** What an import reads is never stored on the phone, and a failure waits for Retry. */
const TRANSIENT_QUERY_OPTIONS = {
  gcTime: 0,
  networkMode: 'always',
  retry: false,
  meta: { persist: false },
} as const;

/** `access` is read again whenever the app returns to the foreground. */
export function useAddressBook() {
  const { addressBook } = useServices();
  const country = useBusinessCountry();
  const accessQuery = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['importSource', 'access'],
    queryFn: () => addressBook.requestAccess(),
  });
  const access = accessQuery.data;
  const entriesQuery = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['importSource', 'device', access],
    async queryFn() {
      const entries = await addressBook.listEntries();
      const records = entries.map(({ id, ...fields }) => ({ ...fields, externalId: id }));
      return buildImportEntries(records, country);
    },
    enabled: access === 'granted' || access === 'limited',
    staleTime: 'static',
  });

  async function extendAccess() {
    await addressBook.extendAccess();
    await entriesQuery.refetch();
  }

  const { error, refetch } = accessQuery.error ? accessQuery : entriesQuery;
  return { access, entries: entriesQuery.data, error, refetch, extendAccess };
}

/** Reads every page of the Square account. `entries` stays undefined unless all of them load. */
export function useSquareCustomers() {
  const api = useApi();
  const country = useBusinessCountry();
  const [loadedCount, setLoadedCount] = useState(0);
  const { data, error, refetch } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: SQUARE_QUERY_KEY,
    async queryFn({ signal }) {
      const records: ImportRecord[] = [];
      let cursor: string | undefined;
      do {
        setLoadedCount(records.length);
        const page = await getData(
          api.GET('/square/customers', { params: { query: { cursor } }, signal }),
        );
        records.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return buildImportEntries(records, country);
    },
    staleTime: 'static',
  });
  return { entries: data, loadedCount, error, refetch };
}

function useResetSquareCustomers(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: SQUARE_QUERY_KEY });
}

export function useConnectSquare() {
  const api = useApi();
  const { system } = useServices();
  const resetCustomers = useResetSquareCustomers();
  return useMutation({
    async mutationFn(): Promise<'connected' | 'denied' | 'cancelled'> {
      const { url, returnUrl } = await getData(api.POST('/square/authorizations'));
      const finalUrl = await system.openAuthorizationPage(url, returnUrl);
      if (!finalUrl) {
        return 'cancelled';
      }
      const { code, state } = Object.fromEntries(new URL(finalUrl).searchParams);
      if (!code || !state) {
        return 'denied';
      }
      await api.PUT('/square/connection', { body: { code, state } });
      resetCustomers();
      return 'connected';
    },
  });
}

export function useDisconnectSquare() {
  const api = useApi();
  const resetCustomers = useResetSquareCustomers();
  return useMutation({
    mutationFn: () => api.DELETE('/square/connection'),
    onSuccess: resetCustomers,
  });
}

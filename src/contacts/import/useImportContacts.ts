import { useMutation, useQuery } from '@tanstack/react-query';

import { useAppConfig } from '../../account/useAppConfig';
import { getData } from '../../api/client';
import type { Page, Schemas } from '../../api/types';
import { useApi } from '../../api/useApi';
import { CONTACTS_QUERY_KEY, useInvalidateContacts } from '../contactCache';
import type { ImportEntry, ImportSource } from './importEntries';

interface ImportSelection {
  source: ImportSource;
  entries: ImportEntry[];
  labelIds: string[];
}

export interface ImportSummary extends Pick<
  Schemas['ImportResult'],
  'addedCount' | 'contactCount' | 'merged'
> {
  skipped: ImportEntry[];
  labelIds: string[];
}

export function useIsSquareAvailable(): boolean {
  return useAppConfig().data?.isSquareAvailable ?? false;
}

const selectNumberSet = (page: Page<string>): ReadonlySet<string> => new Set(page.items);

/** The checklist compares numbers on the phone, so that unselected entries never leave it. */
export function useSavedNumbers(): ReadonlySet<string> | undefined {
  const api = useApi();
  return useQuery({
    queryKey: [...CONTACTS_QUERY_KEY, 'numbers'],
    queryFn: () => getData(api.GET('/contacts/numbers')),
    select: selectNumberSet,
    meta: { persist: false },
  }).data;
}

/** An entry without a usable number is reported as skipped without being sent. */
export function useImportContacts() {
  const api = useApi();
  const invalidateContacts = useInvalidateContacts();
  return useMutation({
    async mutationFn({ source, entries, labelIds }: ImportSelection): Promise<ImportSummary> {
      const sentEntries = entries.filter((entry) => !entry.skipReason);
      const contacts = sentEntries.map(({ record, validPhones }) => ({
        ...record,
        phones: validPhones,
      }));
      const result = await getData(
        api.POST('/contacts/import', { body: { source, contacts, labelIds } }),
      );
      const refusedEntries = result.skipped.flatMap(({ index, reason }) => {
        const entry = sentEntries[index];
        return entry ? { ...entry, skipReason: reason } : [];
      });
      const skipped = [...entries.filter((entry) => entry.skipReason), ...refusedEntries];
      return { ...result, skipped, labelIds };
    },
    onSuccess: () => void invalidateContacts(),
  });
}

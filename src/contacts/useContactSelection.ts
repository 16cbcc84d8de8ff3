import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import { updateSelection } from './selection';
import type { ContactFilter } from './useContactList';

export type ContactSelection = ReturnType<typeof useContactSelection>;

/** The contact list's multi-select mode. `selectedIds` is null outside it. */
export function useContactSelection({ onError }: { onError: (error: Error) => void }) {
  const api = useApi();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const setSelected = useCallback((contactIds: string[], isSelected: boolean) => {
    setSelectedIds((ids) => updateSelection(ids ?? new Set(), contactIds, isSelected));
  }, []);

  const { mutate: selectAll } = useMutation({
    mutationFn: (filter: ContactFilter) =>
      getData(api.GET('/contacts/ids', { params: { query: filter } })),
    onSuccess: ({ items }) => setSelectedIds((ids) => ids && updateSelection(ids, items, true)),
    onError,
  });

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    setSelected,
    selectAll,
    selectNone: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
  };
}

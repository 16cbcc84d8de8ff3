import { useRoute } from '@react-navigation/native';
import { create } from 'zustand';

import { useLabels } from '../contacts/useLabels';

/** The query parameters that the thread, call and voicemail lists share. */
export interface InboxFilter {
  filter?: 'unread' | 'needs_reply' | 'vip';
  labelId?: string;
}

export interface InboxFilterOption {
  id: string;
  name: string;
  dotColor?: string;
  query: InboxFilter;
}

export const NO_FILTER: InboxFilter = {};

const DEFAULT_OPTION: InboxFilterOption = { id: 'all', name: 'All', query: NO_FILTER };

const FIXED_OPTIONS: InboxFilterOption[] = [
  DEFAULT_OPTION,
  { id: 'unread', name: 'Unread', query: { filter: 'unread' } },
  { id: 'needs_reply', name: 'Needs reply', query: { filter: 'needs_reply' } },
  { id: 'vip', name: 'VIP', query: { filter: 'vip' } },
];

/** The selected option's ID by route key, so that each tab has its own filter. */
const useSelectionStore = create<Record<string, string>>(() => ({}));

export function useInboxFilterOptions() {
  const { key } = useRoute();
  const selectedId = useSelectionStore((selection) => selection[key]);
  const { data: labels = [] } = useLabels();
  const options: InboxFilterOption[] = [
    ...FIXED_OPTIONS,
    ...labels.map(({ id, name, color }) => ({ id, name, dotColor: color, query: { labelId: id } })),
  ];
  // The selected label can be deleted.
  const selectedOption = options.find(({ id }) => id === selectedId) ?? DEFAULT_OPTION;
  const selectOption = ({ id }: InboxFilterOption) => useSelectionStore.setState({ [key]: id });

  return {
    options,
    selectedOption,
    isFiltered: selectedOption !== DEFAULT_OPTION,
    selectOption,
    clearFilter: () => selectOption(DEFAULT_OPTION),
  };
}

/** Returns the current tab's filter, to pass to its list route and to include in its query key. */
export function useInboxFilter(): InboxFilter {
  return useInboxFilterOptions().selectedOption.query;
}

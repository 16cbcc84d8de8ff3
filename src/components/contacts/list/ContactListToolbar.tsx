import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContactListView, ContactSort } from '../../../contacts/useContactList';
import type { ContactSelection } from '../../../contacts/useContactSelection';
import { formatCount } from '../../../lib/formatCount';
import { spacing } from '../../../theme';
import { OptionSheet, Text, TextLink, type Action, type Option } from '../../ui';

const SORT_OPTIONS: Option<ContactSort>[] = [
  { value: 'name', label: 'Name', description: 'A to Z' },
  { value: 'last_activity', label: 'Last activity', description: 'Latest call or text first' },
  { value: 'created', label: 'Date created', description: 'Newest first' },
];

interface ContactListToolbarProps {
  view: ContactListView;
  contactCount: number;
  selection: ContactSelection;
  onSortChange: (sort: ContactSort) => void;
}

export function ContactListToolbar({
  view,
  contactCount,
  selection,
  onSortChange,
}: ContactListToolbarProps) {
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortOption = SORT_OPTIONS.find((option) => option.value === view.sort);

  function getSelectionAction(): Action {
    const { selectedIds, selectAll, selectNone } = selection;
    if (!selectedIds) {
      return { label: 'Select', onPress: selectNone };
    }
    return selectedIds.size < contactCount
      ? { label: 'Select all', onPress: () => selectAll(view.filter) }
      : { label: 'Select none', onPress: selectNone };
  }

  return (
    <View style={styles.toolbar}>
      <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.count}>
        {formatCount(contactCount, 'contact')}
      </Text>
      <TextLink variant="footnote" {...getSelectionAction()} />
      <TextLink
        variant="footnote"
        icon="swap-vertical"
        label={`Sort: ${sortOption?.label}`}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <OptionSheet
        title="Sort by"
        isVisible={isSortSheetOpen}
        options={SORT_OPTIONS}
        value={view.sort}
        onChange={onSortChange}
        onClose={() => setIsSortSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  count: { flexGrow: 1 },
});

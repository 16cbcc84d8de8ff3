import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  buildInitialSelection,
  filterEntries,
  getSelectAllState,
  isAlreadySaved,
  selectEntries,
} from '../../../contacts/import/checklist';
import type { ImportEntry, ImportSource } from '../../../contacts/import/importEntries';
import { useSavedNumbers, type ImportSummary } from '../../../contacts/import/useImportContacts';
import { updateSelection } from '../../../contacts/selection';
import { formatCount } from '../../../lib/formatCount';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { spacing } from '../../../theme';
import { ConnectionBanner } from '../../system/ConnectionBanner';
import {
  Button,
  Checkbox,
  Divider,
  EmptyState,
  RowDetail,
  RowText,
  Screen,
  SearchField,
  useDiscardGuard,
  type Action,
} from '../../ui';
import { ChecklistRow } from './ChecklistRow';
import { ImportFooter } from './ImportFooter';

/** The props of the component for one source. */
export interface ImportFlowProps {
  onImported: (summary: ImportSummary) => void;
  /** Switches to the other source, if there is one. */
  otherSourceAction: Action | undefined;
}

interface ImportChecklistProps extends Pick<ImportFlowProps, 'onImported'> {
  source: ImportSource;
  entries: ImportEntry[];
  header: ReactNode;
}

export function ImportChecklist({ source, entries, header, onImported }: ImportChecklistProps) {
  const savedNumbers = useSavedNumbers();
  const [initialIds] = useState(() => buildInitialSelection(source, entries));
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const listedEntries = useMemo(() => filterEntries(entries, query), [entries, query]);
  const selectedEntries = entries.filter((entry) => selectedIds.has(entry.id));
  const importCount = selectedEntries.filter((entry) => !entry.skipReason).length;
  useDiscardGuard(selectedIds !== initialIds && importCount > 0);

  function setEntriesSelected(changedEntries: ImportEntry[], isSelected: boolean) {
    const changedIds = changedEntries.map(({ id }) => id);
    setSelectedIds((ids) =>
      isSelected
        ? selectEntries(changedEntries, ids, savedNumbers)
        : updateSelection(ids, changedIds, false),
    );
  }

  return (
    <Screen
      header={header}
      footerVariant="bar"
      footer={
        <ImportFooter
          source={source}
          entries={selectedEntries}
          importCount={importCount}
          onImported={onImported}
        />
      }
    >
      <ConnectionBanner
        offlineMessage="You can import once you’re back online."
        style={styles.banner}
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={`Search ${formatCount(entries.length, 'contact')}`}
        containerStyle={styles.search}
      />
      <Checkbox
        label="Select all"
        isChecked={getSelectAllState(listedEntries, selectedIds)}
        onChange={(isChecked) => setEntriesSelected(listedEntries, isChecked)}
      >
        <RowText title="Select all" />
        <RowDetail>{importCount.toLocaleString('en-US')} selected</RowDetail>
      </Checkbox>
      <Divider />
      {listedEntries.length > 0 ? (
        <FlashList
          key={query}
          data={listedEntries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item: entry }) => (
            <ChecklistRow
              entry={entry}
              isSelected={selectedIds.has(entry.id)}
              isSaved={isAlreadySaved(entry, savedNumbers)}
              onChange={(isSelected) => setEntriesSelected([entry], isSelected)}
            />
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <EmptyState title={`Nobody matches “${query}”`} message="Try part of a name or a number.">
          <Button variant="soft" label="Clear" onPress={() => setSearchText('')} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  search: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
});

import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connection';
import type { ContactMatch } from '../../contacts/contactMatches';
import { useContactSearch } from '../../contacts/useContactSearch';
import { spacing } from '../../theme';
import { ContactSearchError } from '../contacts/ContactSearchError';
import { BottomSheet, ListSkeleton, SearchField, Text } from '../ui';
import { DialerMatches } from './DialerMatches';

interface DialerSearchSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onCall: (match: ContactMatch) => void;
}

/** Finds a contact to call by name. */
export function DialerSearchSheet({ isVisible, onClose, onCall }: DialerSearchSheetProps) {
  function handleCall(match: ContactMatch) {
    onClose();
    onCall(match);
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title="Call a contact"
      isScrollable={false}
      isFullHeight
    >
      <ContactSearch onCall={handleCall} />
    </BottomSheet>
  );
}

function describeEmptyResult(query: string, isOnline: boolean): string {
  if (!isOnline) return 'No connection. You can search once you’re back online.';
  return query
    ? `No contact matches “${query}”.`
    : 'You have no contacts yet. Use the keypad to dial a number.';
}

function ContactSearch({ onCall }: Pick<DialerSearchSheetProps, 'onCall'>) {
  const [query, setQuery] = useState('');
  const { matches, isLoading, error, refetch } = useContactSearch(query);
  const isOnline = useIsOnline();

  function renderResults() {
    if (matches.length > 0)
      return <DialerMatches matches={matches} query={query} onCall={onCall} />;
    if (isLoading) return <ListSkeleton rowHeight={60} avatarSize={40} />;
    if (error) {
      return (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <ContactSearchError error={error} onRetry={refetch} />
        </ScrollView>
      );
    }
    return (
      <Text color="textMuted" align="center" style={styles.empty}>
        {describeEmptyResult(query.trim(), isOnline)}
      </Text>
    );
  }

  return (
    <>
      <SearchField
        autoFocus
        value={query}
        onChangeText={setQuery}
        placeholder="Search name or number"
        containerStyle={styles.field}
      />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  empty: { padding: spacing.xl },
});

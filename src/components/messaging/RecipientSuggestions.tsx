import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { useContactSearch } from '../../contacts/useContactSearch';
import { formatCount } from '../../lib/formatCount';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing } from '../../theme';
import { ContactMatchRow } from '../contacts/ContactMatchRow';
import { ContactSearchError } from '../contacts/ContactSearchError';
import { ConnectionBanner } from '../system/ConnectionBanner';
import { IconTile, ListRow, ListSkeleton, SectionHeader, Text } from '../ui';

interface RecipientSuggestionsProps {
  query: string;
  /** The E.164 value of `query`, when it is a complete number. */
  typedNumber?: string;
  onSelect: (remoteNumber: string) => void;
}

export function RecipientSuggestions({ query, typedNumber, onSelect }: RecipientSuggestionsProps) {
  const { matches, isLoading, error, refetch } = useContactSearch(query);
  // Offline, only the cached contacts were searched.
  const isSearchComplete = useIsOnline() && query.trim() !== '';
  const isNewNumber = typedNumber && !matches.some(({ phone }) => phone === typedNumber);
  const isEmpty = matches.length === 0 && !typedNumber;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <ConnectionBanner
        offlineMessage="Your text will send when you’re back online."
        style={styles.banner}
      />
      {isNewNumber ? (
        <ListRow
          leading={<IconTile icon="chatbubble" shape="circle" size={40} />}
          hasDivider={false}
          onPress={() => onSelect(typedNumber)}
        >
          <Text weight="medium">Text {formatPhoneNumber(typedNumber)}</Text>
        </ListRow>
      ) : null}
      {matches.length > 0 && (
        <SectionHeader
          title="Contacts"
          detail={query.trim() && formatCount(matches.length, 'match', 'matches')}
        />
      )}
      {matches.map((match, index) => (
        <ContactMatchRow
          key={match.phone}
          match={match}
          query={query}
          hasDivider={index < matches.length - 1}
          onPress={() => onSelect(match.phone)}
        />
      ))}
      {isEmpty && isLoading && <ListSkeleton rowCount={3} rowHeight={60} avatarSize={40} />}
      {isEmpty && error && <ContactSearchError error={error} onRetry={refetch} />}
      {isEmpty && !isLoading && !error && (
        <Text variant="subhead" color="textMuted" align="center" style={styles.note}>
          {isSearchComplete && 'No contact matches. '}
          Enter a full number to text someone new.
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  note: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xl },
});

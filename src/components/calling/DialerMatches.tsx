import { ScrollView, StyleSheet } from 'react-native';

import type { ContactMatch } from '../../contacts/contactMatches';
import { ContactMatchRow } from '../contacts/ContactMatchRow';
import { IconTile } from '../ui';

interface DialerMatchesProps {
  matches: ContactMatch[];
  query: string;
  onCall: (match: ContactMatch) => void;
}

/** Matching contacts. Pressing a row calls that number. */
export function DialerMatches({ matches, query, onCall }: DialerMatchesProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    >
      {matches.map((match, index) => (
        <ContactMatchRow
          key={match.phone}
          match={match}
          query={query}
          hasDivider={index < matches.length - 1}
          trailing={<IconTile icon="call" size={36} shape="circle" />}
          onPress={() => onCall(match)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';

import { getQueryDigits } from '../../../contacts/contactMatches';
import { getMainPhone } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { useLabelsById } from '../../../contacts/useLabels';
import { matchesQuery } from '../../../lib/textMatching';
import { spacing, useIsLargeText } from '../../../theme';
import { buildExcerpt } from '../../search/excerpt';
import { HighlightedText, LabelCaption, Text } from '../../ui';
import { MatchedNumber } from '../MatchedNumber';

const VISIBLE_NOTE_LENGTH = 24;
const TEXT_PROPS = { variant: 'footnote', color: 'textMuted', numberOfLines: 1 } as const;

/** The number or note that `query` matched. Otherwise the labels, or else the main number. */
export function ContactSubtitle({ contact, query }: { contact: Contact; query: string }) {
  const labels = useLabelsById(contact.labelIds);
  const maxLabelCount = useIsLargeText() ? 1 : 2;
  const digits = getQueryDigits(query);
  const matchedPhone = digits && contact.phones.find((phone) => phone.includes(digits));
  const { name, notes } = contact;

  if (!matchedPhone && notes && !matchesQuery(name, query)) {
    return (
      <HighlightedText
        {...TEXT_PROPS}
        text={buildExcerpt(notes, query, VISIBLE_NOTE_LENGTH)}
        query={query}
      />
    );
  }
  if (matchedPhone || labels.length === 0) {
    return (
      <Text {...TEXT_PROPS}>
        {matchedPhone || name ? (
          <MatchedNumber phone={matchedPhone || getMainPhone(contact)} query={query} />
        ) : (
          'No name'
        )}
      </Text>
    );
  }
  return (
    <View style={styles.labels}>
      {labels.slice(0, maxLabelCount).map((label) => (
        <LabelCaption key={label.id} name={label.name} color={label.color} />
      ))}
      {labels.length > maxLabelCount && (
        <Text {...TEXT_PROPS} style={styles.overflowCount}>
          +{labels.length - maxLabelCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: spacing.sm },
  overflowCount: { flexShrink: 0 },
});

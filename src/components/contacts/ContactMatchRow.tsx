import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContactMatch } from '../../contacts/contactMatches';
import { getPhoneLabel } from '../../contacts/displayName';
import { useLabelsById } from '../../contacts/useLabels';
import { useIsLargeText } from '../../theme';
import { LabelCaption, ListRow, Text } from '../ui';
import { ContactAvatar } from './ContactAvatar';
import { ContactTitle } from './ContactTitle';
import { MatchedNumber } from './MatchedNumber';

interface ContactMatchRowProps {
  match: ContactMatch;
  query: string;
  onPress: () => void;
  /** Replaces the contact's first label. */
  trailing?: ReactNode;
  hasDivider?: boolean;
}

/** One result of `useContactSearch`. */
export function ContactMatchRow({ match, query, trailing, ...rowProps }: ContactMatchRowProps) {
  const { contact, phone } = match;
  return (
    <ListRow
      {...rowProps}
      leading={<ContactAvatar contact={contact} size={40} />}
      trailing={trailing ?? <FirstLabel labelIds={contact.labelIds} />}
    >
      <ContactTitle contact={contact} remoteNumber={phone} query={query} hasLabelDots={false} />
      <Text variant="footnote" color="textMuted" numberOfLines={1}>
        {getPhoneLabel(contact.phones.indexOf(phone))} ·{' '}
        <MatchedNumber phone={phone} query={query} />
      </Text>
    </ListRow>
  );
}

function FirstLabel({ labelIds }: { labelIds: string[] }) {
  const [label] = useLabelsById(labelIds);
  const isLargeText = useIsLargeText();
  return (
    label &&
    !isLargeText && (
      <View style={styles.label}>
        <LabelCaption name={label.name} color={label.color} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '36%' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '../../contacts/displayName';
import type { Contact } from '../../contacts/types';
import { sizes, spacing } from '../../theme';
import { usePlaceCall } from '../calling/usePlaceCall';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { ContactSubtitle } from '../contacts/list/ContactSubtitle';
import { IconButton, ListRow, Text } from '../ui';

interface ContactResultRowProps {
  /** Absent for a typed number that no contact has. */
  contact?: Contact;
  remoteNumber: string;
  query: string;
  hasDivider: boolean;
}

export function ContactResultRow({
  contact,
  remoteNumber,
  query,
  hasDivider,
}: ContactResultRowProps) {
  const navigation = useNavigation();
  const placeCall = usePlaceCall();
  const name = getDisplayName(contact, remoteNumber);
  const openConversation = () => navigation.navigate('Conversation', { remoteNumber });

  return (
    <View style={styles.container}>
      <ListRow
        minHeight={66}
        hasDivider={hasDivider}
        leading={<ContactAvatar contact={contact} />}
        trailing={<View style={styles.actionSpace} />}
        onPress={() =>
          contact
            ? navigation.navigate('ContactSheet', { contactId: contact.id })
            : openConversation()
        }
      >
        <ContactTitle
          contact={contact}
          remoteNumber={remoteNumber}
          query={contact && query}
          hasLabelDots={false}
        />
        {contact ? (
          <ContactSubtitle contact={contact} query={query} />
        ) : (
          <Text variant="footnote" color="textMuted">
            Not in your contacts
          </Text>
        )}
      </ListRow>
      {/* Outside the row, because screen readers cannot reach a button inside a button. */}
      <View style={styles.actions}>
        <IconButton
          variant="soft"
          icon="chatbubble"
          label={`Text ${name}`}
          onPress={openConversation}
        />
        <IconButton
          variant="soft"
          icon="call"
          label={`Call ${name}`}
          onPress={() => placeCall(remoteNumber, contact)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  actionSpace: { width: 2 * sizes.controlSmall + spacing.md },
  // The padding contains the buttons' hit slop, which Android clips to the parent.
  actions: {
    position: 'absolute',
    right: spacing.sm,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { getDisplayName } from '../../contacts/displayName';
import { useUpdateNumberFlags } from '../../contacts/useUpdateNumberFlags';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing, useIsLargeText } from '../../theme';
import { showRequestError } from '../system/showRequestError';
import { Button, Row, RowText } from '../ui';
import { ContactAvatar } from './ContactAvatar';

/** Opens the number's conversation, which the Inbox hides. */
export function BlockedNumberRow({ remoteNumber, contact }: Schemas['BlockedNumber']) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const flagUpdate = useUpdateNumberFlags({ onError: showRequestError });
  const displayName = getDisplayName(contact, remoteNumber);
  return (
    <View style={!isLargeText && styles.container}>
      <Row
        onPress={() => navigation.navigate('Conversation', { remoteNumber })}
        style={!isLargeText && styles.row}
      >
        <ContactAvatar contact={contact} size={32} />
        <RowText
          title={displayName}
          subtitle={contact ? contact.name && formatPhoneNumber(remoteNumber) : 'Not in contacts'}
        />
      </Row>
      <Button
        size="small"
        variant="soft"
        label="Unblock"
        accessibilityLabel={`Unblock ${displayName}`}
        // The list recycles rows, so the pending request may belong to another number.
        isLoading={flagUpdate.isPending && flagUpdate.variables.remoteNumber === remoteNumber}
        onPress={() => flagUpdate.mutate({ remoteNumber, blocked: false })}
        style={isLargeText && styles.stackedButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg },
  row: { flex: 1 },
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

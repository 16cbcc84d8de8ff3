import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getMainPhone, getPhoneLabel } from '../../../contacts/displayName';
import type { Contact } from '../../../contacts/types';
import { formatPhoneNumber } from '../../../lib/phone';
import { useServices } from '../../../services/useServices';
import { spacing } from '../../../theme';
import { usePlaceCall } from '../../calling/usePlaceCall';
import { copyPhoneNumber } from '../../system/copyPhoneNumber';
import {
  Button,
  ButtonRow,
  DetailRow,
  SettingsGroup,
  showActionSheet,
  showErrorToast,
} from '../../ui';

/** The Call, Text and E-mail buttons, and the card with the contact's fields. */
export function ContactChannels({ contact }: { contact: Contact }) {
  const navigation = useNavigation();
  const { system } = useServices();
  const placeCall = usePlaceCall();
  const { email, notes } = contact;
  const mainPhone = getMainPhone(contact);

  function openConversation(remoteNumber: string) {
    navigation.navigate('Conversation', { remoteNumber });
  }

  function composeEmail(address: string) {
    system.composeEmail(address).catch(() => showErrorToast('This phone has no mail app.'));
  }

  function showNumberActions(phone: string) {
    showActionSheet({
      title: formatPhoneNumber(phone),
      actions: [
        { label: 'Call', icon: 'call', onPress: () => placeCall(phone, contact) },
        { label: 'Text', icon: 'chatbubble', onPress: () => openConversation(phone) },
        { label: 'Copy number', icon: 'copy', onPress: () => copyPhoneNumber(phone) },
      ],
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon="call"
          label="Call"
          onPress={() => placeCall(mainPhone, contact)}
          style={styles.button}
        />
        <Button
          variant="surface"
          icon="chatbubble"
          label="Text"
          onPress={() => openConversation(mainPhone)}
          style={styles.button}
        />
        {email ? (
          <Button
            variant="surface"
            icon="mail"
            label="E-mail"
            onPress={() => composeEmail(email)}
            style={styles.button}
          />
        ) : null}
      </ButtonRow>
      <SettingsGroup dividerInset={spacing.lg}>
        {contact.phones.map((phone, index) => (
          <DetailRow
            key={phone}
            label={getPhoneLabel(index)}
            value={formatPhoneNumber(phone)}
            valueColor="primaryText"
            onPress={() => showNumberActions(phone)}
          />
        ))}
        {email ? (
          <DetailRow
            label="E-mail"
            value={email}
            valueColor="primaryText"
            onPress={() => composeEmail(email)}
          />
        ) : null}
        {notes ? <DetailRow label="Notes" value={notes} /> : null}
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // Three buttons must fit on a 320-point screen.
  button: { paddingHorizontal: spacing.xs },
});

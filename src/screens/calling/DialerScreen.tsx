import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBusinessCountry, useBusinessNumber } from '../../account/useAccount';
import { useIsOnline } from '../../api/connection';
import { appendDialKey, toDialInput } from '../../calling/dialInput';
import { DialedNumber } from '../../components/calling/DialedNumber';
import { DialerActions } from '../../components/calling/DialerActions';
import { DialerCaption } from '../../components/calling/DialerCaption';
import { DialerMatches } from '../../components/calling/DialerMatches';
import { DialerSearchSheet } from '../../components/calling/DialerSearchSheet';
import { Keypad } from '../../components/calling/Keypad';
import { usePlaceCall } from '../../components/calling/usePlaceCall';
import { NavBar, Pill, Screen } from '../../components/ui';
import type { ContactMatch } from '../../contacts/contactMatches';
import { useContactSearch } from '../../contacts/useContactSearch';
import { playHaptic } from '../../lib/haptics';
import { formatPhoneNumber, parseEmergencyNumber } from '../../lib/phone';
import { parseRecipient } from '../../messaging/recipient';
import { spacing } from '../../theme';

const MAX_VISIBLE_MATCH_COUNT = 3;
const SEARCHABLE_INPUT_PATTERN = /^\+?\d{3,}$/;

export function DialerScreen({ route }: StaticScreenProps<{ number?: string } | undefined>) {
  const initialNumber = route.params?.number ?? '';
  return <Dialer key={initialNumber} initialNumber={initialNumber} />;
}

function Dialer({ initialNumber }: { initialNumber: string }) {
  const navigation = useNavigation();
  const country = useBusinessCountry();
  const isOnline = useIsOnline();
  const [input, setInput] = useState(() => toDialInput(initialNumber, country));
  const [rejection, setRejection] = useState<{ input: string; error: string } | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const searchQuery = SEARCHABLE_INPUT_PATTERN.test(input) ? input : '';
  const isEmergencyNumber = Boolean(parseEmergencyNumber(input));
  const search = useContactSearch(searchQuery);
  const matches = searchQuery ? search.matches : [];
  const isMatchCountKnown = matches.length > 0 || !(search.isLoading || search.error);

  function rejectInput(error: string, hint?: string) {
    playHaptic('error');
    setRejection({ input, error: hint ? `${error}. ${hint}.` : error });
  }

  const placeCall = usePlaceCall({
    onStart: () => navigation.goBack(),
    onInvalidNumber: rejectInput,
  });
  const callMatch = ({ phone, contact }: ContactMatch) => placeCall(phone, contact);

  function openConversation() {
    const recipient = parseRecipient(input, country);
    if (recipient.isValid)
      navigation.dispatch(StackActions.replace('Conversation', { remoteNumber: recipient.e164 }));
    else rejectInput(recipient.error, recipient.hint);
  }

  return (
    <Screen header={<NavBar leading="dismiss">{!isEmergencyNumber && <LineStatus />}</NavBar>}>
      <View style={styles.display}>
        <DialedNumber input={input} onChange={setInput} onSearch={() => setIsSearching(true)} />
        <View style={styles.caption}>
          <DialerCaption
            input={input}
            error={rejection?.input === input ? rejection.error : null}
            matchCount={isMatchCountKnown ? matches.length : null}
          />
        </View>
      </View>
      <DialerMatches
        matches={matches.slice(0, MAX_VISIBLE_MATCH_COUNT)}
        query={input}
        onCall={callMatch}
      />
      <View style={styles.keypad}>
        <Keypad
          variant="dialer"
          onKeyPress={(key) => setInput((current) => appendDialKey(current, key))}
        >
          <DialerActions
            hasInput={input !== ''}
            isCallDisabled={!isOnline && !isEmergencyNumber}
            onText={openConversation}
            onCall={() =>
              placeCall(input, matches.find(({ phone }) => phone.endsWith(input))?.contact)
            }
            onDelete={() => setInput((current) => current.slice(0, -1))}
            onClear={() => setInput('')}
          />
        </Keypad>
      </View>
      <DialerSearchSheet
        isVisible={isSearching}
        onClose={() => setIsSearching(false)}
        onCall={callMatch}
      />
    </Screen>
  );
}

/** Says which number the customer sees, or that calling is unavailable. */
function LineStatus() {
  const businessNumber = useBusinessNumber();
  const isOnline = useIsOnline();
  return (
    <View style={styles.line}>
      {!isOnline && <Pill tone="warning" icon="cloud-offline-outline" label="No connection" />}
      {isOnline && businessNumber && (
        <Pill icon="storefront" label={`Calling from ${formatPhoneNumber(businessNumber.e164)}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin balances the close button, which centers the pill on the screen.
  line: { alignItems: 'center', marginRight: spacing.xxl },
  display: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  caption: { alignItems: 'center', minHeight: 30 },
  keypad: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeVoicemailReason } from '../../calling/describeCall';
import { useCallRecord } from '../../calling/useCallHistory';
import { useLabelsById } from '../../contacts/useLabels';
import { isFullNumber } from '../../lib/phone';
import { formatDay, formatTime } from '../../lib/time';
import { spacing, useIsLargeText } from '../../theme';
import type { Voicemail } from '../../voicemail/voicemailCache';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactTitle } from '../contacts/ContactTitle';
import { useBlockThread } from '../messaging/useBlockThread';
import { LabelCaption, PressableScale, Text, TextLink } from '../ui';

const MAX_LABEL_COUNT = 3;

/** Who left the voicemail, when and why. It opens a saved contact, or offers to save or block the number. */
export function VoicemailCaller({ voicemail }: { voicemail: Voicemail }) {
  const navigation = useNavigation();
  const { contact, remoteNumber, at } = voicemail;
  const labels = useLabelsById(contact?.labelIds).slice(0, MAX_LABEL_COUNT);
  const blockThread = useBlockThread();
  const isLargeText = useIsLargeText();
  const { data: call } = useCallRecord(voicemail.callId);
  const reason = describeVoicemailReason(voicemail.routingReason, call?.endReason);

  const content = (
    <View style={styles.caller}>
      {!isLargeText && <ContactAvatar contact={contact} size={64} />}
      <View style={styles.details}>
        <ContactTitle
          contact={contact}
          remoteNumber={remoteNumber}
          variant="title2"
          numberOfLines={2}
          hasLabelDots={false}
        />
        <Text variant="subhead" color="textMuted">
          {formatDay(at)}, {formatTime(at)}
          {reason && ` · ${reason}`}
        </Text>
        <View style={styles.labels}>
          {labels.map(({ id, name, color }) => (
            <LabelCaption key={id} name={name} color={color} />
          ))}
          {!contact && isFullNumber(remoteNumber) && (
            <>
              <TextLink
                label="Add contact"
                variant="footnote"
                onPress={() => navigation.navigate('ContactForm', { phone: remoteNumber })}
              />
              <TextLink
                label="Block"
                accessibilityLabel="Block this number"
                variant="footnote"
                color="danger"
                onPress={() => blockThread(voicemail)}
                style={styles.blockLink}
              />
            </>
          )}
        </View>
      </View>
    </View>
  );

  return contact ? (
    <PressableScale
      accessibilityHint="Opens the contact"
      onPress={() => navigation.navigate('ContactSheet', { contactId: contact.id }, { pop: true })}
    >
      {content}
    </PressableScale>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  caller: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.tight,
  },
  details: { flex: 1, gap: 1 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  // Keeps the hit slop of the two links apart.
  blockLink: { marginLeft: spacing.lg },
});

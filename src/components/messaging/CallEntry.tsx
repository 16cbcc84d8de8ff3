import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { describeCall } from '../../calling/describeCall';
import { formatDuration, formatTime } from '../../lib/time';
import { spacing } from '../../theme';
import { Card, Icon, PressableScale, Text } from '../ui';
import { TranscriptPreview } from '../voicemail/TranscriptPreview';
import { VoicemailPlayTile } from '../voicemail/VoicemailPlayTile';
import { MAX_BUBBLE_WIDTH } from './MessageBubble';

/** A call between the bubbles, with the voicemail that it left. */
export function CallEntry({ call }: { call: Schemas['Call'] }) {
  const navigation = useNavigation();
  const { icon, color, title, detail, isMissed } = describeCall(call);
  const { voicemail } = call;

  return (
    <View style={styles.entry}>
      <View accessible style={styles.summary}>
        <Icon isInline name={icon} size={14} color={color} />
        <Text variant="footnote" color="textMuted" style={styles.summaryText}>
          <Text weight="semibold" color={isMissed ? 'danger' : 'textSecondary'}>
            {title}
          </Text>
          {!(isMissed && voicemail) && ` · ${detail}`}
          {` · ${formatTime(call.at)}`}
        </Text>
      </View>
      {voicemail && (
        <Card isPadded={false} style={styles.voicemail}>
          <VoicemailPlayTile voicemail={voicemail} size="small" />
          <PressableScale
            onPress={() => navigation.navigate('VoicemailDetail', { voicemailId: voicemail.id })}
            style={styles.voicemailText}
          >
            <Text variant="footnote" color="textMuted">
              <Text weight="semibold" color="text">
                Voicemail
              </Text>
              {` · ${formatDuration(voicemail.durationSec)}`}
            </Text>
            <TranscriptPreview
              voicemail={voicemail}
              variant="footnote"
              color="textSecondary"
              numberOfLines={1}
            />
          </PressableScale>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
  },
  summaryText: { flexShrink: 1 },
  voicemail: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: MAX_BUBBLE_WIDTH,
    paddingLeft: spacing.sm,
  },
  voicemailText: { flex: 1, justifyContent: 'center', minHeight: 56, paddingRight: spacing.md },
});

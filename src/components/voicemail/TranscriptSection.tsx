import * as Clipboard from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { spacing, useIsLargeText } from '../../theme';
import type { Voicemail } from '../../voicemail/voicemailCache';
import { useIsShortWindow } from '../calling/useIsShortWindow';
import { LinkedText } from '../messaging/LinkedText';
import { Card, IconTile, Section, showToast, Text } from '../ui';

const PENDING_NOTICE = {
  icon: 'pulse',
  tone: 'accent',
  title: 'Transcribing…',
  message: 'The text appears here in a moment.\nYou can listen in the meantime.',
} as const;

const FAILED_NOTICE = {
  icon: 'document-text-outline',
  tone: 'neutral',
  title: 'Transcript unavailable',
  message: 'We couldn’t turn this one into text.\nYou can still listen to it.',
} as const;

async function copyTranscript(transcript: string) {
  await Clipboard.setStringAsync(transcript);
  showToast('Transcript copied');
}

export function TranscriptSection({ voicemail }: { voicemail: Voicemail }) {
  const { transcript, transcriptStatus } = voicemail;
  const isShortWindow = useIsShortWindow();
  // Otherwise the icon would push the notice's title off the screen.
  const hasIcon = !useIsLargeText() && !isShortWindow;
  if (transcript) {
    return (
      <Section
        title="Transcript"
        action={{
          label: 'Copy',
          accessibilityLabel: 'Copy transcript',
          onPress: () => copyTranscript(transcript),
        }}
      >
        <Card style={styles.card}>
          <Text selectable style={styles.transcript}>
            <LinkedText text={transcript} />
          </Text>
          <Text variant="footnote" color="textMuted">
            Transcribed automatically. May contain mistakes.
          </Text>
        </Card>
      </Section>
    );
  }

  const { icon, tone, title, message } =
    transcriptStatus === 'pending' ? PENDING_NOTICE : FAILED_NOTICE;
  return (
    <Section title="Transcript">
      <Card style={[styles.notice, hasIcon && styles.tallNotice]}>
        {hasIcon && <IconTile icon={icon} tone={tone} size={56} />}
        <Text
          role="heading"
          variant="headline"
          align="center"
          style={hasIcon && styles.titleBelowIcon}
        >
          {title}
        </Text>
        <Text variant="subhead" color="textMuted" align="center">
          {message}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  transcript: { lineHeight: 26 },
  notice: { alignItems: 'center', gap: 2 },
  tallNotice: { paddingVertical: spacing.xxxl },
  titleBelowIcon: { marginTop: spacing.md },
});

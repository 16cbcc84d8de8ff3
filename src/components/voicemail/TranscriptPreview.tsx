import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { VoicemailSummary } from '../../voicemail/voicemailCache';
import { HighlightedText, Icon, Text, Waveform, type TextProps } from '../ui';

const TRANSCRIBING_PEAKS = [0.35, 1, 0.5, 0.75];

interface TranscriptPreviewProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines'> {
  voicemail: Pick<VoicemailSummary, 'transcript' | 'transcriptStatus'>;
  /** Highlighted in the transcript. */
  query?: string;
}

/** The start of a transcript, or why there is none. */
export function TranscriptPreview({
  voicemail: { transcript, transcriptStatus },
  variant = 'subhead',
  color = 'textMuted',
  numberOfLines = 2,
  query,
}: TranscriptPreviewProps) {
  if (transcript) {
    return (
      <HighlightedText
        text={transcript}
        query={query}
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
      />
    );
  }
  const isPending = transcriptStatus === 'pending';
  return (
    <View style={styles.status}>
      {isPending ? (
        <Waveform
          peaks={TRANSCRIBING_PEAKS}
          progress={1}
          height={14}
          color="accent"
          style={styles.waveform}
        />
      ) : (
        <Icon isInline name="alert-circle-outline" size={16} color="textMuted" />
      )}
      <Text variant={variant} color={isPending ? 'accent' : 'textMuted'} style={styles.label}>
        {isPending ? 'Transcribing…' : 'Transcript unavailable'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.tight },
  waveform: { width: 23 },
  label: { flexShrink: 1 },
});

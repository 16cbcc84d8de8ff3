import { View } from 'react-native';

import { useIsInCall } from '../../calling/useCall';
import { formatDuration } from '../../lib/time';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import type { GreetingRecorder } from '../../voicemail/useGreetingRecorder';
import { showCallInProgressToast } from '../calling/callToasts';
import { useMicrophoneAccess } from '../calling/useMicrophoneAccess';
import { Button, ButtonRow, Card, PressableScale, Tag, Text, Waveform } from '../ui';
import { useAudioClip } from './useAudioClip';

const WAVEFORM_HEIGHT = 60;
/** How many of the latest levels scroll through the waveform during a recording. */
const LIVE_LEVEL_COUNT = 56;

const STATUS_TAGS = {
  idle: { tone: 'neutral', label: 'New greeting', icon: 'mic' },
  recording: { tone: 'danger', label: 'Recording', hasDot: true },
  recorded: { tone: 'warning', label: 'Not saved yet' },
} as const;

export function GreetingRecorderCard({ recorder }: { recorder: GreetingRecorder }) {
  const styles = useStyles();
  const isInCall = useIsInCall();
  const requestMicrophoneAccess = useMicrophoneAccess();
  const { status, uri, levels, durationSec } = recorder;

  async function handleStart() {
    if (isInCall) {
      showCallInProgressToast();
    } else if (await requestMicrophoneAccess('record your greeting')) {
      await recorder.startRecording();
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <Tag {...STATUS_TAGS[status]} />
        <Text
          role="timer"
          weight="bold"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.timer}
        >
          {formatDuration(durationSec)}
        </Text>
        <Text variant="footnote" color="textMuted">
          Up to 1 minute
        </Text>
      </View>
      {uri ? (
        <RecordingReview
          uri={uri}
          levels={levels}
          durationSec={durationSec}
          onRestart={handleStart}
        />
      ) : (
        <RecordingControls
          levels={levels}
          isRecording={status === 'recording'}
          onStart={handleStart}
          onStop={recorder.stopRecording}
        />
      )}
    </Card>
  );
}

interface RecordingControlsProps {
  levels: number[];
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
}

function RecordingControls({ levels, isRecording, onStart, onStop }: RecordingControlsProps) {
  const styles = useStyles();
  const liveLevels = Array.from(
    { length: LIVE_LEVEL_COUNT },
    (_, index) => levels.at(index - LIVE_LEVEL_COUNT) ?? 0,
  );
  return (
    <>
      <Waveform peaks={liveLevels} progress={isRecording ? 1 : 0} height={WAVEFORM_HEIGHT} />
      <PressableScale
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        haptic="medium"
        onPress={isRecording ? onStop : onStart}
        style={[styles.actions, styles.recordButton]}
      >
        <View style={styles.ring}>
          <View style={isRecording ? styles.stopMark : styles.recordMark} />
        </View>
        <Text variant="footnote" weight="medium" color="textSecondary">
          {isRecording ? 'Tap to stop' : 'Tap to record'}
        </Text>
      </PressableScale>
    </>
  );
}

interface RecordingReviewProps {
  uri: string;
  levels: number[];
  durationSec: number;
  onRestart: () => void;
}

function RecordingReview({ uri, levels, durationSec, onRestart }: RecordingReviewProps) {
  const styles = useStyles();
  const { isPlaying, positionSec, togglePlayback } = useAudioClip(uri);
  return (
    <>
      <Waveform
        peaks={levels}
        progress={positionSec && positionSec / durationSec}
        height={WAVEFORM_HEIGHT}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            variant="soft"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Listen'}
            onPress={() => togglePlayback({ uri })}
          />
          <Button
            variant="neutral"
            icon="mic"
            label="Redo"
            accessibilityLabel="Redo the recording"
            onPress={onRestart}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
  centered: { alignItems: 'center' },
  timer: { marginTop: spacing.sm, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  actions: { justifyContent: 'center', minHeight: 102 },
  recordButton: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 76,
    height: 76,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.border,
  },
  recordMark: { width: 58, height: 58, borderRadius: radii.full, backgroundColor: colors.decline },
  stopMark: { width: 30, height: 30, borderRadius: spacing.sm, backgroundColor: colors.decline },
}));

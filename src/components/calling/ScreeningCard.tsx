import { useId } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { useMediaSource } from '../../auth/useMediaSource';
import { formatDuration } from '../../lib/time';
import { spacing, useIsLargeText } from '../../theme';
import { IN_CALL_PLAYBACK_OPTIONS } from '../../voicemail/playback';
import { Button, Text, Waveform } from '../ui';
import { useAudioClip } from '../voicemail/useAudioClip';
import { CallCard } from './CallCard';

const MAX_PEAK = 100;

/** The name that a screened caller stated, as text and as a recording. */
export function ScreeningCard({ screening }: { screening: Schemas['CallScreening'] }) {
  const { transcript, peaks, durationSec } = screening;
  const isLargeText = useIsLargeText();
  const getMediaSource = useMediaSource();
  const { isPlaying, positionSec, togglePlayback } = useAudioClip(useId());

  return (
    <CallCard>
      <View accessible style={styles.statement}>
        <Text variant="footnote" color="onCallMuted">
          {transcript ? 'The caller said' : 'The caller recorded their name'}
        </Text>
        {transcript ? (
          <Text variant={isLargeText ? 'headline' : 'title2'} color="onCall" numberOfLines={3}>
            “{transcript}”
          </Text>
        ) : null}
      </View>
      <View style={styles.player}>
        <Button
          variant="onHero"
          size="small"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play name'}
          onPress={() =>
            togglePlayback(getMediaSource(screening.audioUrl), IN_CALL_PLAYBACK_OPTIONS)
          }
          style={styles.button}
        />
        {!isLargeText && (
          <Waveform
            peaks={peaks.map((peak) => peak / MAX_PEAK)}
            progress={positionSec / Math.max(1, durationSec)}
            height={28}
            color="onCall"
            trackColor="onCall"
            style={styles.waveform}
          />
        )}
        <Text variant="footnote" color="onCallMuted" isTabular>
          {formatDuration(durationSec)}
        </Text>
      </View>
    </CallCard>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xs },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { minWidth: 116 },
  waveform: { flex: 1 },
});

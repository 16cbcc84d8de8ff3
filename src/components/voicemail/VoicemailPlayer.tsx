import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsInCall } from '../../calling/useCall';
import { useProximitySensor } from '../../calling/useProximitySensor';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import { getNextRate } from '../../voicemail/playbackOptions';
import type { Voicemail } from '../../voicemail/voicemailCache';
import { BrandGradient, Card, Icon, PressableScale, Text, type PressableScaleProps } from '../ui';
import { useVoicemailAudio } from './useVoicemailAudio';
import { WaveformScrubber } from './WaveformScrubber';

const SKIP_SECONDS = 5;

export function VoicemailPlayer({ voicemail }: { voicemail: Voicemail }) {
  const styles = useStyles();
  const { isPlaying, positionSec, options, togglePlayback, changeOptions, seekTo } =
    useVoicemailAudio(voicemail);
  const isSpeakerOn = options.output === 'speaker';
  // A starting call takes over the sensor before playback has stopped.
  const isInCall = useIsInCall();
  useProximitySensor(isPlaying && !isSpeakerOn && !isInCall);

  return (
    <Card style={styles.card}>
      <WaveformScrubber
        peaks={voicemail.peaks}
        positionSec={positionSec}
        durationSec={voicemail.durationSec}
        stepSec={SKIP_SECONDS}
        onSeek={seekTo}
      />
      <View style={styles.controls}>
        <PlayerControl
          caption="Speed"
          aria-label={`Speed, ${options.rate}×`}
          onPress={() => changeOptions({ rate: getNextRate(options.rate) })}
        >
          <Text variant="footnote" weight="semibold" color="textSecondary" allowFontScaling={false}>
            {options.rate}×
          </Text>
        </PlayerControl>
        <PlayerControl
          caption={`Back ${SKIP_SECONDS} s`}
          aria-label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => seekTo(positionSec - SKIP_SECONDS)}
        >
          <Icon name="play-back" size={18} color="textSecondary" />
        </PlayerControl>
        <PressableScale aria-label={isPlaying ? 'Pause' : 'Play'} onPress={togglePlayback}>
          <BrandGradient style={styles.playButton}>
            <Icon name={isPlaying ? 'pause' : 'play'} size={28} color="onHero" />
          </BrandGradient>
        </PressableScale>
        <PlayerControl
          caption={`Skip ${SKIP_SECONDS} s`}
          aria-label={`Skip ${SKIP_SECONDS} seconds`}
          onPress={() => seekTo(positionSec + SKIP_SECONDS)}
        >
          <Icon name="play-forward" size={18} color="textSecondary" />
        </PlayerControl>
        <PlayerControl
          caption={isSpeakerOn ? 'Speaker' : 'Earpiece'}
          role="switch"
          aria-label="Speaker"
          aria-checked={isSpeakerOn}
          onPress={() => changeOptions({ output: isSpeakerOn ? 'earpiece' : 'speaker' })}
        >
          <Icon name={isSpeakerOn ? 'volume-high' : 'ear'} size={20} color="textSecondary" />
        </PlayerControl>
      </View>
    </Card>
  );
}

interface PlayerControlProps extends PressableScaleProps {
  caption: string;
  children: ReactNode;
}

function PlayerControl({ caption, children, ...pressableProps }: PlayerControlProps) {
  const styles = useStyles();
  return (
    <PressableScale {...pressableProps} haptic="selection" style={styles.control}>
      <View style={styles.controlCircle}>{children}</View>
      <Text
        variant="caption2"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </Text>
    </PressableScale>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  controls: { flexDirection: 'row', marginHorizontal: -spacing.md },
  control: { flex: 1, alignItems: 'center', gap: spacing.xs },
  controlCircle: {
    ...centered,
    width: 44,
    height: 44,
    borderRadius: radii.full,
    backgroundColor: colors.fill,
  },
  playButton: {
    ...centered,
    width: 64,
    height: 64,
    marginHorizontal: spacing.xs,
    borderRadius: radii.sheet,
  },
}));

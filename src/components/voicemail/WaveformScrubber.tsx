import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration, formatDurationWithUnits } from '../../lib/time';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text, Waveform } from '../ui';

const MAX_PEAK = 100;
const KNOB_SIZE = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WaveformScrubberProps {
  /** From 0 to 100. */
  peaks: number[];
  positionSec: number;
  durationSec: number;
  /** The distance of a screen reader's adjustment. */
  stepSec: number;
  onSeek: (positionSec: number) => void;
}

/** A waveform with its playhead and times. A tap or the end of a drag seeks. */
export function WaveformScrubber({
  peaks,
  positionSec,
  durationSec,
  stepSec,
  onSeek,
}: WaveformScrubberProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const displayedSec = dragSec ?? positionSec;
  const progress = displayedSec / durationSec;
  const getSecondsAt = (x: number) => Math.min(Math.max(0, x / width), 1) * durationSec;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-spacing.xs, spacing.xs])
    .onUpdate(({ x }) => setDragSec(getSecondsAt(x)))
    .onEnd(({ x }) => onSeek(getSecondsAt(x)))
    .onFinalize(() => setDragSec(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onSeek(getSecondsAt(x)));

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={Math.floor(displayedSec)}
          aria-valuetext={`${formatDurationWithUnits(displayedSec)} of ${formatDurationWithUnits(durationSec)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec))
          }
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <Waveform peaks={peaks.map((peak) => peak / MAX_PEAK)} progress={progress} />
          {progress > 0 && (
            <View style={[styles.playhead, { left: `${100 * progress}%` }]}>
              <View style={styles.knob} />
              <View style={styles.line} />
            </View>
          )}
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.times}>
        <Text variant="caption" weight="semibold" color="primaryText" isTabular>
          {formatDuration(displayedSec)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          −{formatDuration(Math.ceil(durationSec - displayedSec))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { paddingVertical: spacing.sm },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    marginLeft: -KNOB_SIZE / 2,
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.text },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
}));

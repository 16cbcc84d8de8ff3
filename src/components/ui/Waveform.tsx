import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorToken } from '../../theme';

const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;

interface WaveformProps {
  /** Amplitudes from 0 to 1. They are resampled to as many bars as fit the width. */
  peaks: readonly number[];
  /** The fraction, from 0 to 1, that is drawn in `color`. */
  progress?: number;
  height?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Returns `barCount` amplitudes, each the maximum of its share of `peaks`. */
export function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    return Math.min(1, Math.max(0, ...peaks.slice(start, end)));
  });
}

/** A decorative bar waveform. The caller adds scrubbing and its accessibility. */
export function Waveform({
  peaks,
  progress = 0,
  height = 72,
  color = 'primary',
  trackColor = 'outline',
  style,
}: WaveformProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = resamplePeaks(peaks, Math.floor(width / BAR_PITCH)).map((amplitude, index) => {
    const length = Math.max(1, amplitude * (height - BAR_WIDTH));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  const playedBarCount = Math.round(progress * bars.length);
  return (
    <View
      aria-hidden
      style={[{ height }, style]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
        <Path d={bars.slice(0, playedBarCount).join('')} stroke={colors[color]} />
        <Path d={bars.slice(playedBarCount).join('')} stroke={colors[trackColor]} opacity={0.6} />
      </Svg>
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COMPACT_FONT_SCALE, useTheme } from '../../../theme';
import { Text } from '../../ui';

const STROKE_WIDTH = 14;
const GAP_LENGTH = 2;

interface DeliveryRingProps {
  size: number;
  /** From 0 to 100. The remainder has no receipt yet. */
  percentages: { delivered: number; failed: number };
}

export function DeliveryRing({ size, percentages: { delivered, failed } }: DeliveryRingProps) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcs = [
    { color: colors.primary, start: 0, end: delivered },
    { color: colors.border, start: delivered, end: 100 - failed },
    { color: colors.danger, start: 100 - failed, end: 100 },
  ].filter(({ start, end }) => end - start > 0.01);
  const gapLength = arcs.length > 1 ? GAP_LENGTH : 0;
  const getArcLength = (percentage: number) => (circumference * percentage) / 100;
  // Rounding down reserves 100% for a campaign in which every text arrived.
  const percentageText = `${Math.floor(delivered)}%`;

  return (
    <View accessible role="img" aria-label={`${percentageText} delivered`}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          {arcs.map(({ color, start, end }) => (
            <Circle
              key={color}
              cx={size / 2}
              cy={size / 2}
              r={radius}
              fill="none"
              stroke={color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(1, getArcLength(end - start) - gapLength), circumference]}
              strokeDashoffset={-getArcLength(start)}
            />
          ))}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text variant="title1" maxFontSizeMultiplier={1}>
          {percentageText}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          delivered
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { transform: [{ rotate: '-90deg' }] },
  center: { alignItems: 'center', justifyContent: 'center' },
});

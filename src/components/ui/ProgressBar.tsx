import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { BrandGradient } from './BrandGradient';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  /** Draws `max` separate segments, for steps or days. */
  isSegmented?: boolean;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  label,
  value,
  max,
  isSegmented,
  height = 6,
  style,
}: ProgressBarProps) {
  const styles = useStyles();
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { height }, style]}
    >
      {isSegmented ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.track, index < value && styles.completed]} />
        ))
      ) : (
        <View style={styles.track}>
          <BrandGradient style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: { flex: 1, borderRadius: radii.full, backgroundColor: colors.border },
  completed: { backgroundColor: colors.primary },
  fill: { flex: 1, borderRadius: radii.full },
}));

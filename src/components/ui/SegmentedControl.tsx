import { View } from 'react-native';

import {
  createThemedStyles,
  getHitSlop,
  radii,
  shadows,
  sizes,
  spacing,
  useIsLargeText,
} from '../../theme';
import { useIsOnGroupedBackground } from './BackgroundContext';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Replaces `icon` while the segment is selected. */
  selectedIcon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

const SEGMENT_HEIGHT = 34;
const TRACK_PADDING = 3;
const SEGMENT_HIT_SLOP = { top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) };

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isOnGroupedBackground = useIsOnGroupedBackground();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        isOnGroupedBackground && styles.groupedTrack,
        isLargeText && styles.wrappingTrack,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        const icon = isSelected ? (option.selectedIcon ?? option.icon) : option.icon;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={isLargeText ? undefined : SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText ? styles.largeSegment : options.length === 2 && styles.halfSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {icon && <Icon isInline name={icon} size={16} color={color} />}
            <Text
              variant="subhead"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  groupedTrack: { backgroundColor: colors.border },
  wrappingTrack: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tight,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: spacing.tight,
    borderRadius: radii.control - TRACK_PADDING,
  },
  largeSegment: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  halfSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.surfaceRaised, ...shadows.raised },
  label: { flexShrink: 1 },
}));

import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { FadeInView } from './FadeInView';
import { ListRow } from './ListRow';

const TITLE_WIDTHS = ['52%', '40%', '62%', '46%'] as const;
const LINE_WIDTHS = ['92%', '78%', '96%', '68%'] as const;

/** Wraps SkeletonBlocks. It appears after a delay, so that a fast load shows no placeholder, and pulses. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: motion.skeletonPeriod / 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <FadeInView
      accessible
      role="progressbar"
      aria-label="Loading"
      delay={motion.skeletonDelay}
      offset={0}
      style={styles.container}
    >
      <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>
    </FadeInView>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  isFaint?: boolean;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = radii.full,
  isFaint,
}: SkeletonBlockProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: isFaint ? colors.fill : colors.border,
      }}
    />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
  avatarSize?: number;
}

/** The placeholder of a list of ListRows. */
export function ListSkeleton({ rowCount = 7, rowHeight = 70, avatarSize = 44 }: ListSkeletonProps) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListRow
          key={index}
          minHeight={rowHeight}
          leading={<SkeletonBlock width={avatarSize} height={avatarSize} />}
          trailing={<SkeletonBlock width={40} height={10} isFaint />}
          style={{ opacity: 1 - (0.7 * index) / rowCount }}
        >
          <TextLines index={index} />
        </ListRow>
      ))}
    </Skeleton>
  );
}

/** The placeholder of a screen of cards. It has no margins. */
export function CardSkeleton({
  cardCount = 3,
  cardHeight = 104,
}: {
  cardCount?: number;
  cardHeight?: number;
}) {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={[styles.card, { height: cardHeight }]}>
          <TextLines index={index} />
        </Card>
      ))}
    </Skeleton>
  );
}

function TextLines({ index }: { index: number }) {
  return (
    <View style={styles.lines}>
      <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
      <SkeletonBlock width={LINE_WIDTHS[index % LINE_WIDTHS.length]} height={10} isFaint />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: 'hidden' },
  cards: { gap: spacing.md },
  card: { justifyContent: 'center' },
  lines: { gap: spacing.md },
});

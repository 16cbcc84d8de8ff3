import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { BrandGradient } from './BrandGradient';
import { BellMark } from './Logo';

interface HeroCardProps {
  /** Draws a faint bell at the right edge. */
  hasWatermark?: boolean;
  /** Use the `onHero` and `onHeroMuted` text colors and the `onHero` button variants. */
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

export function HeroCard({ hasWatermark, children, contentStyle }: HeroCardProps) {
  return (
    <View style={styles.shadow}>
      <BrandGradient style={[styles.card, contentStyle]}>
        {hasWatermark && (
          <View style={styles.watermark}>
            <BellMark size={112} isMonochrome />
          </View>
        )}
        {children}
      </BrandGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.sheet, ...shadows.hero },
  card: { padding: 20, borderRadius: radii.sheet, overflow: 'hidden' },
  watermark: { position: 'absolute', top: 20, right: spacing.md, opacity: 0.16 },
});

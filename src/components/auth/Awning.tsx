import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { BellMark, Text } from '../ui';

const STRIPE_COUNT = 7;
const STRIPE_WIDTH = 56;
const SCALLOP_RADIUS = STRIPE_WIDTH / 2;
/** Taller than any screen needs. The drawing is anchored at its bottom edge and cropped. */
const DRAWING_HEIGHT = 800;
const GRADIENT_TOP = 420;
const HIGHLIGHT_TOP = 560;

function buildStripePath(index: number): string {
  const scallop = `a${SCALLOP_RADIUS} ${SCALLOP_RADIUS} 0 0 0 ${STRIPE_WIDTH} 0`;
  return `M${index * STRIPE_WIDTH} 0V${DRAWING_HEIGHT - SCALLOP_RADIUS}${scallop}V0z`;
}

const STRIPE_PATHS = Array.from({ length: STRIPE_COUNT }, (_, index) => buildStripePath(index));
const AWNING_PATH = STRIPE_PATHS.join('');
const HIGHLIGHT_PATH = STRIPE_PATHS.filter((_, index) => index % 2 === 1).join('');
const VERTICAL_GRADIENT = {
  gradientUnits: 'userSpaceOnUse',
  x1: 0,
  x2: 0,
  y2: DRAWING_HEIGHT,
} as const;

/** The logo on a shop awning. It extends under the status bar and takes the spare height. */
export function Awning({ isCompact }: { isCompact: boolean }) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.awning, { paddingTop: top + spacing.sm }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${STRIPE_COUNT * STRIPE_WIDTH} ${DRAWING_HEIGHT}`}
          preserveAspectRatio="xMidYMax slice"
        >
          <Defs>
            <LinearGradient id="awning" {...VERTICAL_GRADIENT} y1={GRADIENT_TOP}>
              <Stop offset={0} stopColor={colors.heroStart} />
              <Stop offset={1} stopColor={colors.heroEnd} />
            </LinearGradient>
            <LinearGradient id="highlight" {...VERTICAL_GRADIENT} y1={HIGHLIGHT_TOP}>
              <Stop offset={0} stopColor={colors.onHero} stopOpacity={0} />
              <Stop offset={1} stopColor={colors.onHero} stopOpacity={0.22} />
            </LinearGradient>
          </Defs>
          <Path d={AWNING_PATH} fill="url(#awning)" />
          <Path d={HIGHLIGHT_PATH} fill="url(#highlight)" />
        </Svg>
      </View>
      <BellMark size={isCompact ? 64 : 148} />
      <Text variant="display" weight="bold" color="onHero" maxFontSizeMultiplier={1}>
        Shopbell
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  awning: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: SCALLOP_RADIUS + spacing.md,
  },
});

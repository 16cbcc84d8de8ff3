import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { BrandGradient } from './BrandGradient';

interface BellMarkProps {
  size: number;
  /** Draws the clapper and the sound arcs in white instead of gold. */
  isMonochrome?: boolean;
}

/** The white bell without a background, for use on a gradient. */
export function BellMark({ size, isMonochrome }: BellMarkProps) {
  const { colors } = useTheme();
  const accentColor = isMonochrome ? colors.onHero : colors.brandGold;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="19 12 92 92">
        <Path
          d="M35 35.5a3.75 3.75 0 0 1 7.5 0a9 9 0 0 1-18 0C24.5 24 33 17.5 43.5 17.5C54 17.5 60.5 25 63 37"
          fill="none"
          stroke={colors.onHero}
          strokeWidth={4.5}
          strokeLinecap="round"
        />
        <G transform="rotate(-12 63 37)">
          <Circle cx={63} cy={93} r={7.5} fill={accentColor} />
          <Circle cx={63} cy={40} r={5.5} fill={colors.onHero} />
          <Path
            d="M63 42c-12.5 0-19 9.5-19 21 0 10-2 14.5-7 19.5-2.7 2.7-1.3 7.5 3 7.5h46c4.3 0 5.7-4.8 3-7.5-5-5-7-9.5-7-19.5 0-11.5-6.5-21-19-21z"
            fill={colors.onHero}
          />
        </G>
        <Path
          d="M86 39a24 24 0 0 1 8 15M93 31a35 35 0 0 1 11 21"
          fill="none"
          stroke={accentColor}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** The app icon: the bell on a rounded gradient tile. */
export function Logo({ size }: { size: number }) {
  return (
    <BrandGradient
      style={{ width: size, height: size, padding: size * 0.15, borderRadius: size * 0.225 }}
    >
      <BellMark size={size * 0.7} />
    </BrandGradient>
  );
}

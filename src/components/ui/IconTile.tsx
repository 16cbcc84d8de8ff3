import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** 32 in rows, 48 in a sheet header, 56 above a title. */
  size?: number;
  shape?: 'rounded' | 'circle';
}

/** A decorative icon on a soft background. */
export function IconTile({ icon, tone = 'primary', size = 32, shape = 'rounded' }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const borderRadius = Math.round(shape === 'circle' ? size / 2 : size * 0.32);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 3 + 7)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

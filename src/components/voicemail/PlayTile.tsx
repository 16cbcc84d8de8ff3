import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, getHitSlop, radii, tones, useTheme } from '../../theme';
import { Icon, PressableScale, Text } from '../ui';

export const PLAY_TILE_WIDTH = 48;
const SMALL_TILE_SIZE = 40;

interface PlayTileProps {
  /** Completes the accessible name "Play …". */
  name: string;
  isPlaying: boolean;
  onPress: () => void;
  /** Drawn below the icon, on a larger tile. */
  time?: string;
  isHighlighted?: boolean;
  isDisabled?: boolean;
}

export function PlayTile({
  name,
  isPlaying,
  onPress,
  time,
  isHighlighted,
  isDisabled,
}: PlayTileProps) {
  const { colors } = useTheme();
  const enabledTone = isPlaying || isHighlighted ? tones.solid : tones.primary;
  const { background, foreground } = isDisabled ? tones.neutral : enabledTone;
  return (
    <PressableScale
      aria-label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
      disabled={isDisabled}
      hitSlop={getHitSlop(SMALL_TILE_SIZE)}
      onPress={() => onPress()}
      style={[
        styles.tile,
        time ? styles.large : styles.small,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={isPlaying ? 'pause' : 'play'} size={18} color={foreground} />
      {time && (
        <Text
          variant="caption2"
          weight="semibold"
          color={foreground}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {time}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', gap: 3 },
  large: { width: PLAY_TILE_WIDTH, height: 56, borderRadius: radii.control },
  small: { width: SMALL_TILE_SIZE, height: SMALL_TILE_SIZE, borderRadius: radii.tile },
});

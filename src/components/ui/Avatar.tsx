import { StyleSheet, View } from 'react-native';

import { avatarColors, radii, useTheme } from '../../theme';
import { useIsOnGroupedBackground } from './BackgroundContext';
import { Icon } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  /** Without a name that contains a letter, the avatar shows a person icon. */
  name?: string | null;
  /** Selects the color. Pass the contact ID, so that renaming keeps the color. */
  colorKey?: string | null;
  /** 44 in the Inbox, 40 in contact lists, 68 on the contact sheet, 100 in a call. */
  size?: number;
}

/** Returns the first letters of the first and last words of `name` that contain a letter. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return letters
    .filter((_, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

function getAvatarColors(colorKey: string) {
  const hash = Array.from(colorKey).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ name, colorKey, size = 44 }: AvatarProps) {
  const { colors, isDark } = useTheme();
  const initials = getInitials(name ?? '');
  const { tint, shade } = getAvatarColors(colorKey ?? initials);
  const [background, foreground] = isDark ? [shade, tint] : [tint, shade];
  const emptyBackground = useIsOnGroupedBackground() ? colors.border : colors.fill;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: initials ? background : emptyBackground },
      ]}
    >
      {initials ? (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{
            color: foreground,
            fontSize: Math.round(size * 0.35),
            lineHeight: Math.round(size / 2),
          }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={Math.round(size * 0.45)} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, useIsLargeText, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

export interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Without a tone, the banner inverts the theme's text and background colors. */
  tone?: Tone;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

const inversePalette = { background: 'text', foreground: 'background' } as const;

/** A strip below a header for a temporary state, such as "No connection". It has no margins. */
export function Banner({ icon, title, message, tone, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = tone ? tones[tone] : inversePalette;
  const isLargeText = useIsLargeText();
  const link = action && <TextLink {...action} color={foreground} />;
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <Text variant="subhead" weight="semibold" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="footnote" color={foreground}>
            {message}
          </Text>
        ) : null}
        {isLargeText && link}
      </View>
      {!isLargeText && link}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';

interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: ReactNode;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** A tinted card that explains a lasting state, such as a pending registration. */
export function NoticeCard({ tone, icon, title, message, action, style }: NoticeCardProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }, style]}>
      <Icon isInline name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <Text variant="headline" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="subhead" color="textSecondary">
            {message}
          </Text>
        ) : null}
        {action && (
          <TextLink
            {...action}
            color={foreground}
            trailingIcon="chevron-forward"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});

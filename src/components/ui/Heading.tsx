import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  message?: ReactNode;
  /** Shown on a 56-point tile above the title. */
  icon?: IconName;
  tone?: Tone;
  align?: 'left' | 'center';
  variant?: 'title1' | 'title2';
}

/** The title and opening sentence of a screen or a sheet. */
export function Heading({
  title,
  message,
  icon,
  tone,
  align = 'left',
  variant = 'title1',
}: HeadingProps) {
  return (
    <View style={[styles.heading, align === 'center' && styles.centered]}>
      {icon && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={56} />
        </View>
      )}
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align={align}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

interface StatusHeadingProps extends Pick<HeadingProps, 'title' | 'message'> {
  /** For example `checkmark`, `alert` or `hourglass`. */
  icon: IconName;
  tone: Tone;
}

/** A centered Heading below a round status mark, for results such as "Import complete". */
export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.status}>
      <View style={[styles.halo, { backgroundColor: colors[tones[tone].background] }]}>
        <View style={[styles.mark, { backgroundColor: colors[tones[tone].foreground] }]}>
          <Icon name={icon} size={32} color="onStatus" />
        </View>
      </View>
      <Heading title={title} message={message} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: spacing.sm },
  centered: { alignItems: 'center' },
  tile: { marginBottom: spacing.sm },
  status: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.md },
  halo: { padding: 15, borderRadius: radii.full },
  mark: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});

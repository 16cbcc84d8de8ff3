import { StyleSheet, View } from 'react-native';

import { getHitSlop, radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { LabelDot } from './LabelDot';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const PILL_HEIGHT = 32;

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

/** A small status in a row, such as "Active" or "Opted out". */
export function Tag({ tone = 'neutral', ...contentProps }: TagProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.base, styles.tag, { backgroundColor: colors[tones[tone].background] }]}>
      <StatusContent {...contentProps} tone={tone} variant="caption" />
    </View>
  );
}

interface PillProps extends TagProps {
  onPress?: () => void;
  accessibilityHint?: string;
}

/** A larger status in a header, such as "Open until 6 PM". */
export function Pill({ tone = 'primary', onPress, accessibilityHint, ...contentProps }: PillProps) {
  const { colors } = useTheme();
  const pillStyle = [styles.base, styles.pill, { backgroundColor: colors[tones[tone].background] }];
  const content = <StatusContent {...contentProps} tone={tone} variant="footnote" />;
  if (!onPress) return <View style={pillStyle}>{content}</View>;
  return (
    <PressableScale
      accessibilityHint={accessibilityHint}
      hitSlop={getHitSlop(PILL_HEIGHT)}
      onPress={() => onPress()}
      style={pillStyle}
    >
      {content}
    </PressableScale>
  );
}

function StatusContent({
  label,
  tone,
  icon,
  hasDot,
  variant,
}: TagProps & { tone: Tone; variant: 'caption' | 'footnote' }) {
  const { colors } = useTheme();
  const { foreground } = tones[tone];
  return (
    <>
      {hasDot && <LabelDot color={colors[tone === 'warning' ? 'vip' : foreground]} size={8} />}
      {icon && (
        <Icon isInline name={icon} size={variant === 'caption' ? 12 : 14} color={foreground} />
      )}
      <Text
        variant={variant}
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', borderRadius: radii.full },
  tag: { gap: spacing.xs, minHeight: 22, paddingHorizontal: spacing.sm },
  pill: { gap: spacing.tight, minHeight: PILL_HEIGHT, paddingHorizontal: 11 },
  label: { flexShrink: 1 },
});

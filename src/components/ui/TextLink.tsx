import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  getHitSlop,
  spacing,
  typography,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

/** A labelled command that a component renders as a link or a button. */
export interface Action {
  label: string;
  onPress: () => void;
  /** Replaces `label` as the accessible name. */
  accessibilityLabel?: string;
}

interface TextLinkProps extends Action {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A compact text button, such as "Edit" beside a section title. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'subhead',
  color = 'primaryText',
  weight = 'semibold',
  icon,
  trailingIcon,
  isDisabled,
  style,
}: TextLinkProps) {
  const { fontSize, lineHeight } = typography[variant];
  const foreground = isDisabled ? 'textMuted' : color;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={getHitSlop(lineHeight)}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      {icon && <Icon isInline name={icon} size={lineHeight - 2} color={foreground} />}
      <Text variant={variant} weight={weight} color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon isInline name={trailingIcon} size={fontSize} color={foreground} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { useIsOnGroupedBackground } from './BackgroundContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name without drawing it. */
  isLabelHidden?: boolean;
  /** Muted text opposite the label, such as "Optional". */
  detail?: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  onContainerLayout?: ViewProps['onLayout'];
}

/** Surrounds a form control with its label, error and hint. */
export function Field({
  label,
  isLabelHidden,
  detail,
  hint,
  error,
  containerStyle,
  onContainerLayout,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, containerStyle]} onLayout={onContainerLayout}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="footnote" weight="semibold" color="textSecondary" style={styles.text}>
            {label}
          </Text>
          {detail ? (
            <Text variant="footnote" color="textMuted">
              {detail}
            </Text>
          ) : null}
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <Text variant="footnote" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.errorRow}>
      <Icon isInline name="alert-circle" size={15} color="danger" style={styles.errorIcon} />
      <Text variant="footnote" weight="medium" color="danger" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

/** Returns the style of the rounded box that text and select fields share. */
export function useFieldBoxStyle(state: {
  isFocused: boolean;
  hasError: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  const isOnGroupedBackground = useIsOnGroupedBackground();
  return [
    styles.box,
    isOnGroupedBackground && styles.groupedBox,
    state.isFocused && styles.focusedBox,
    state.hasError && styles.invalidBox,
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.tight },
  labelRow: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  errorRow: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.fill,
  },
  groupedBox: { backgroundColor: colors.surface },
  focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalidBox: { borderColor: colors.danger, backgroundColor: colors.surface },
}));

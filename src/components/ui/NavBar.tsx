import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { MaxFontScaleContext, Text } from './Text';
import type { Action } from './TextLink';

type LeadingControl = 'back' | 'cancel' | 'dismiss';

interface NavBarProps {
  title?: string;
  /** `back` is a left chevron, `cancel` the word, and `dismiss` a down chevron named "Close". */
  leading?: LeadingControl | 'none';
  /** Defaults to `navigation.goBack()`. */
  onLeadingPress?: () => void;
  /** NavBarActions, IconButtons or a small Button. */
  trailing?: ReactNode;
  /** Replaces the centered title and fills the space between the controls. */
  children?: ReactNode;
  hasDivider?: boolean;
}

export function NavBar({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
  children,
  hasDivider,
}: NavBarProps) {
  const styles = useStyles();
  const sideStyle = [styles.side, !children && styles.balancedSide];
  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View style={[styles.bar, hasDivider && styles.divider]}>
        <View style={sideStyle}>
          {leading !== 'none' && <LeadingButton control={leading} onPress={onLeadingPress} />}
        </View>
        {children ? <View style={styles.content}>{children}</View> : null}
        {title ? (
          <Text role="heading" variant="headline" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <View style={[sideStyle, styles.trailing]}>{trailing}</View>
      </View>
    </MaxFontScaleContext>
  );
}

/** A text command in the navigation bar, such as "Edit". */
export function NavBarAction({
  label,
  onPress,
  accessibilityLabel = label,
  isDisabled,
}: Action & { isDisabled?: boolean }) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={{ left: spacing.md, right: spacing.md }}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Text weight="medium" color={isDisabled ? 'textMuted' : 'primaryText'} numberOfLines={1}>
        {label}
      </Text>
    </PressableScale>
  );
}

function LeadingButton({ control, onPress }: { control: LeadingControl; onPress?: () => void }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const handlePress = onPress ?? (() => navigation.goBack());
  switch (control) {
    case 'cancel':
      return <NavBarAction label="Cancel" onPress={handlePress} />;
    case 'dismiss':
      return (
        <IconButton
          icon="chevron-down"
          label="Close"
          onPress={handlePress}
          style={styles.dismiss}
        />
      );
    case 'back':
      return (
        <IconButton icon="chevron-back" label="Back" onPress={handlePress} style={styles.back} />
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  divider: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.border },
  side: { flexDirection: 'row', alignItems: 'center' },
  balancedSide: { flex: 1 },
  trailing: { justifyContent: 'flex-end' },
  content: { flex: 1, justifyContent: 'center' },
  title: { maxWidth: '56%' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  back: { marginLeft: -spacing.md },
  dismiss: { marginLeft: -spacing.sm },
}));

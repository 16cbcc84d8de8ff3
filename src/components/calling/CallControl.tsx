import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radii, spacing, useTheme } from '../../theme';
import { Icon, PressableScale, Text, type IconName } from '../ui';
import { useIsShortWindow } from './useIsShortWindow';

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `decline` also turns the handset icon face down. */
  background?: 'callFill' | 'answer' | 'decline';
  /** Makes the control a switch, which is white while it is on. */
  isOn?: boolean;
  /** Replaces the visible `label` while the switch is on. */
  activeLabel?: string;
  isDisabled?: boolean;
}

export function CallControl({
  icon,
  label,
  onPress,
  background = 'callFill',
  isOn,
  activeLabel = label,
  isDisabled,
}: CallControlProps) {
  const { colors } = useTheme();
  const size = useIsShortWindow() ? 60 : 72;
  return (
    <PressableScale
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      haptic={background === 'callFill' ? 'selection' : 'medium'}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View
        style={[
          styles.tile,
          { width: size, height: size, backgroundColor: colors[isOn ? 'onCall' : background] },
          isDisabled && styles.disabled,
        ]}
      >
        <Icon
          name={icon}
          size={30}
          color={isOn ? 'callEnd' : 'onCall'}
          style={background === 'decline' && hangUpIconStyle}
        />
      </View>
      <Text
        variant="footnote"
        weight="medium"
        color="onCall"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isOn ? activeLabel : label}
      </Text>
    </PressableScale>
  );
}

/** Centers up to three CallControls. */
export function CallControlRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

export const hangUpIconStyle = { transform: [{ translateY: 2 }, { rotate: '135deg' }] };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  control: { width: '33.3%', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sheet },
});

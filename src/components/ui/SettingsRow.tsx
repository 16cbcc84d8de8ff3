import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import { spacing, type ColorToken, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, RowText, type RowProps } from './Row';
import { SwitchIndicator } from './Switch';

interface SettingsRowProps extends Omit<RowProps, 'children' | 'disabled'> {
  title: string;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  titleColor?: ColorToken;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** The current value, shown before the chevron. */
  detail?: string;
  trailing?: ReactNode;
  /** Defaults to true when `onPress` is given. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function SettingsRow({
  title,
  subtitle,
  subtitleLineCount,
  titleColor,
  icon,
  tone,
  leading,
  detail,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  ...rowProps
}: SettingsRowProps) {
  return (
    <Row {...rowProps} disabled={isDisabled} onPress={onPress}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <RowText
        detail={detail}
        title={title}
        subtitle={subtitle}
        subtitleLineCount={subtitleLineCount}
        titleColor={isDisabled ? 'textMuted' : titleColor}
      >
        {trailing}
      </RowText>
      {hasChevron && (
        <Icon name="chevron-forward" size={16} color="outline" style={styles.chevron} />
      )}
    </Row>
  );
}

interface SwitchRowProps extends Omit<SettingsRowProps, 'onPress' | 'trailing' | 'hasChevron'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A SettingsRow that is one switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  function handlePress() {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={handlePress}
      trailing={<SwitchIndicator value={value} isDisabled={rowProps.isDisabled} />}
    />
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -spacing.xs },
});

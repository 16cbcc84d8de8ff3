import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../../lib/haptics';
import { spacing, type ColorToken, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, RowDetail, RowText, type RowProps } from './Row';
import { SwitchIndicator } from './Switch';
import { Text } from './Text';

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
        title={title}
        subtitle={subtitle}
        subtitleLineCount={subtitleLineCount}
        titleColor={isDisabled ? 'textMuted' : titleColor}
      />
      {detail ? <RowDetail>{detail}</RowDetail> : null}
      {trailing}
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

interface DetailRowProps extends RowProps {
  label: string;
  /** Plain text. Pass `children` for anything else. */
  value?: string;
  valueColor?: ColorToken;
  align?: 'left' | 'right';
  labelWidth?: number;
  trailing?: ReactNode;
}

/** A muted label followed by its value, such as "E-mail  maria@example.com". */
export function DetailRow({
  label,
  value,
  valueColor,
  align = 'left',
  labelWidth = 52,
  trailing,
  children,
  ...rowProps
}: DetailRowProps) {
  return (
    <Row {...rowProps}>
      <Text variant="subhead" color="textMuted" style={{ minWidth: labelWidth }}>
        {label}
      </Text>
      <View style={[styles.value, align === 'right' && styles.rightValue]}>
        {children}
        {value ? (
          <Text
            color={valueColor}
            align={align}
            weight={align === 'right' ? 'medium' : 'regular'}
            style={styles.valueText}
          >
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  chevron: { marginLeft: -spacing.xs },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rightValue: { justifyContent: 'flex-end' },
  valueText: { flexShrink: 1 },
});

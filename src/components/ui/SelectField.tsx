import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { OptionSheet, type Option } from './OptionSheet';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that displays a value and leaves the picking to `onPress`. */
export function PickerField({
  valueText,
  placeholder = 'Select',
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const boxStyle = useFieldBoxStyle({ isFocused: false, hasError: Boolean(fieldProps.error) });
  const displayedText = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${displayedText}`}
        accessibilityHint={fieldProps.error}
        onPress={() => onPress()}
        style={boxStyle}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Text color={valueText ? 'text' : 'textMuted'} style={styles.value}>
          {displayedText}
        </Text>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </PressableScale>
    </Field>
  );
}

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A field that opens an OptionSheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.xs },
});

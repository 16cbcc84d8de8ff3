import NativePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useTheme } from '../../theme';
import { DateTimeSheet } from './DateTimeSheet';

/** Android's picker is a dialog. The iOS one is inline, so it gets a sheet. */
export function SystemDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, onConfirm, onDismiss } = props;
  const { colors, isDark } = useTheme();

  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <DateTimeSheet
      {...props}
      renderPicker={(draftValue, onChange) => (
        <NativePicker
          mode={mode}
          value={draftValue}
          minimumDate={minimumDate}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={isDark ? 'dark' : 'light'}
          accentColor={colors.primary}
          onValueChange={(_event, date) => onChange(date)}
          style={styles.picker}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

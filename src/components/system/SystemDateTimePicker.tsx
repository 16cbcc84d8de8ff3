import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { useTheme } from '../../theme';
import { DateTimeSheet } from './DateTimeSheet';

/** Android's picker is a dialog. The iOS one is inline, so it gets a sheet. */
export function SystemDateTimePicker(props: DateTimePickerProps) {
  const { mode, minimumDate } = props;
  const { colors, isDark } = useTheme();

  if (Platform.OS === 'android') {
    return <AndroidPickerDialog {...props} />;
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

/** The callbacks keep their identity, because a new one resets the open dialog to `value`. */
function AndroidPickerDialog(props: DateTimePickerProps) {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onConfirm(date),
    [],
  );
  const handleDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <NativePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

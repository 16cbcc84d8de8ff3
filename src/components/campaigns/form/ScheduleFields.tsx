import type { Moment } from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import { findScheduleError, listDayOptions } from '../../../campaigns/schedule';
import type { BusinessClock } from '../../../campaigns/useBusinessClock';
import { formatLongDate, formatTime } from '../../../lib/time';
import { formatTimeZone, fromPickerDate, toPickerDate } from '../../../lib/timeZone';
import type { DateTimePickerProps } from '../../../services/dateTimePicker';
import { useServices } from '../../../services/useServices';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../../theme';
import { PickerField, PressableScale, SectionHeader, Text } from '../../ui';

type PickerOptions = Omit<DateTimePickerProps, 'onConfirm' | 'onDismiss'>;

interface ScheduleFieldsProps {
  /** In the business's zone. */
  time: Moment;
  clock: BusinessClock;
  onChange: (time: Moment) => void;
}

export function ScheduleFields({ time, clock: { now, timeZone }, onChange }: ScheduleFieldsProps) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  // The dates are state, because a new `value` would reset Android's open dialog.
  const [picker, setPicker] = useState<PickerOptions>();

  function openDatePicker() {
    const minimumDate = toPickerDate(now.clone().startOf('day'));
    setPicker({ mode: 'date', title: 'Pick a day', value: toPickerDate(time), minimumDate });
  }

  function handleConfirm(date: Date) {
    setPicker(undefined);
    onChange(fromPickerDate(date, timeZone));
  }

  return (
    <>
      <View>
        <SectionHeader
          title={time.format(time.isSame(now, 'year') ? 'MMMM' : 'MMMM YYYY')}
          action={{ label: 'Another date', onPress: openDatePicker }}
          style={styles.header}
        />
        <View role="radiogroup" aria-label="Day" style={styles.days}>
          {listDayOptions(time, now).map((day) => (
            <DayOption
              key={day.date()}
              day={day}
              isToday={day.isSame(now, 'day')}
              isSelected={day.isSame(time, 'day')}
              onPress={() => onChange(day)}
            />
          ))}
        </View>
      </View>
      <PickerField
        label="Time"
        detail={formatTimeZone(timeZone)}
        icon="time-outline"
        valueText={formatTime(time)}
        error={findScheduleError(time, now)}
        onPress={() => setPicker({ mode: 'time', title: 'Pick a time', value: toPickerDate(time) })}
      />
      {picker && (
        <DateTimePicker
          {...picker}
          onConfirm={handleConfirm}
          onDismiss={() => setPicker(undefined)}
        />
      )}
    </>
  );
}

interface DayOptionProps {
  day: Moment;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayOption({ day, isToday, isSelected, onPress }: DayOptionProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-label={isToday ? 'Today' : formatLongDate(day)}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {isToday ? 'Today' : day.format('ddd')}
      </Text>
      <Text
        variant="title2"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {day.date()}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: 0, paddingBottom: spacing.sm },
  days: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  selectedDay: { backgroundColor: colors.primary },
}));

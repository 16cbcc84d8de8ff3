import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { DateTimeSheet } from '../../src/components/system/DateTimeSheet';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { spacing } from '../../src/theme';
import { Wheel } from './Wheel';

const DAY_COUNT = 366;
const HOURS = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTES = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));

interface WheelsProps {
  value: Date;
  onChange: (value: Date) => void;
}

function TimeWheels({ value, onChange }: WheelsProps) {
  const hourIndex = value.getHours() % 12;
  const periodIndex = Math.floor(value.getHours() / 12);
  const setHour = (hour: number) => onChange(moment(value).hour(hour).toDate());
  return (
    <>
      <Wheel
        label="Hour"
        options={HOURS}
        selectedIndex={hourIndex}
        onSelect={(index) => setHour(periodIndex * 12 + index)}
      />
      <Wheel
        label="Minute"
        options={MINUTES}
        selectedIndex={value.getMinutes()}
        onSelect={(minute) => onChange(moment(value).minute(minute).toDate())}
      />
      <Wheel
        label="AM or PM"
        options={['AM', 'PM']}
        selectedIndex={periodIndex}
        onSelect={(index) => setHour(index * 12 + hourIndex)}
      />
    </>
  );
}

function DateWheel({ value, onChange, firstDate }: WheelsProps & { firstDate: Date }) {
  const selectedIndex = moment(value).diff(moment(firstDate).startOf('day'), 'days');
  const getDay = (index: number) => moment(value).add(index - selectedIndex, 'days');
  return (
    <Wheel
      label="Date"
      options={Array.from({ length: DAY_COUNT }, (_, index) => getDay(index).format('ddd, MMM D'))}
      selectedIndex={selectedIndex}
      onSelect={(index) => onChange(getDay(index).toDate())}
    />
  );
}

/** Stands in for the system picker, which draws nothing in a browser. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return (
    <DateTimeSheet
      {...props}
      renderPicker={(value, onChange) => (
        <View style={styles.wheels}>
          {props.mode === 'time' ? (
            <TimeWheels value={value} onChange={onChange} />
          ) : (
            <DateWheel
              value={value}
              onChange={onChange}
              firstDate={props.minimumDate ?? props.value}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xxxl },
});

import type { Moment } from 'moment';
import { useState } from 'react';

import { fromPickerDate, toPickerDate } from '../../lib/timeZone';
import { useServices } from '../../services/useServices';

interface ZonedDateTimePickerProps {
  /** The IANA zone of `value`, `earliestDay` and the result. */
  timeZone: string;
  value: Moment;
  earliestDay: Moment;
  onConfirm: (time: Moment) => void;
  onDismiss: () => void;
}

/** Asks for a day and then a time. It is open while it is mounted. */
export function ZonedDateTimePicker({
  timeZone,
  value,
  earliestDay,
  onConfirm,
  onDismiss,
}: ZonedDateTimePickerProps) {
  const { DateTimePicker } = useServices();
  // The date is state, because a new `value` would reset Android's open dialog.
  const [date, setDate] = useState(() => toPickerDate(value));
  const [isDayChosen, setIsDayChosen] = useState(false);

  function handleDayConfirm(chosenDate: Date) {
    setDate(chosenDate);
    setIsDayChosen(true);
  }

  return isDayChosen ? (
    <DateTimePicker
      key="time"
      mode="time"
      title="Pick a time"
      value={date}
      onConfirm={(chosenDate) => onConfirm(fromPickerDate(chosenDate, timeZone))}
      onDismiss={onDismiss}
    />
  ) : (
    <DateTimePicker
      key="date"
      mode="date"
      title="Pick a day"
      value={date}
      minimumDate={toPickerDate(earliestDay.clone().startOf('day'))}
      onConfirm={handleDayConfirm}
      onDismiss={onDismiss}
    />
  );
}

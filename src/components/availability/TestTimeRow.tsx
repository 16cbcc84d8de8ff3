import type { Moment } from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Availability } from '../../availability/useAvailability';
import { formatShortTime } from '../../lib/time';
import { ZonedDateTimePicker } from '../system/ZonedDateTimePicker';
import { DetailRow, Icon, IconTile, Text } from '../ui';

const NO_BREAK_SPACE = '\u00a0';
const DAY_FORMATS = {
  sameDay: '[Today]',
  nextDay: 'dddd',
  nextWeek: 'dddd',
  lastDay: '[Yesterday]',
  lastWeek: 'ddd, MMM D',
  sameElse: 'ddd, MMM D',
};

interface TestTimeRowProps {
  availability: Availability;
  /** In the business's zone. */
  time: Moment;
  onChange: (time: Moment) => void;
}

/** The "When" row of the rule test, with the pickers that change it. */
export function TestTimeRow({ availability: { now, timezone }, time, onChange }: TestTimeRowProps) {
  const [isPicking, setIsPicking] = useState(false);

  function handleConfirm(chosenTime: Moment) {
    setIsPicking(false);
    onChange(chosenTime);
  }

  return (
    <>
      <DetailRow
        label="When"
        labelWidth={44}
        trailing={<Icon name="chevron-expand" size={16} color="textMuted" />}
        onPress={() => setIsPicking(true)}
      >
        <IconTile icon="calendar" shape="circle" />
        <Text weight="medium" style={styles.time}>
          {time.calendar(now, DAY_FORMATS)}, {formatShortTime(time).replace(' ', NO_BREAK_SPACE)}
        </Text>
      </DetailRow>
      {isPicking && (
        <ZonedDateTimePicker
          timeZone={timezone}
          value={time}
          earliestDay={now}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 1 },
});

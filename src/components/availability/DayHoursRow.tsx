import moment from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import {
  addInterval,
  closeDay,
  getDayIntervals,
  isOvernight,
  MAX_INTERVALS_PER_DAY,
  parseTimeOfDay,
  toTimeOfDay,
  type OfficeInterval,
} from '../../availability/weeklyHours';
import { formatTime } from '../../lib/time';
import { useServices } from '../../services/useServices';
import { createThemedStyles, getHitSlop, radii, sizes, spacing, useFontScale } from '../../theme';
import { IconButton, PressableScale, Switch, Text } from '../ui';

/** With less room beside the day's name, the times wrap below it. */
const MIN_TIMES_WIDTH = 190;
const ACTION_SIZE = 28;

interface DayHoursRowProps {
  day: number;
  weekly: OfficeInterval[];
  onChange: (weekly: OfficeInterval[]) => void;
}

/** Edits the intervals of one day of `weekly`. */
export function DayHoursRow({ day, weekly, onChange }: DayHoursRowProps) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const intervals = getDayIntervals(weekly, day);

  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <Switch
          label={`Open on ${moment.weekdays(day)}`}
          value={intervals.length > 0}
          onValueChange={(isOpen) =>
            onChange(isOpen ? addInterval(weekly, day) : closeDay(weekly, day))
          }
        />
        <Text aria-hidden weight="medium" style={styles.dayName}>
          {moment.weekdaysShort(day)}
        </Text>
      </View>
      {intervals.length === 0 ? (
        <Text variant="subhead" color="textMuted" style={styles.closed}>
          Closed
        </Text>
      ) : (
        <View style={[styles.intervals, { flexBasis: MIN_TIMES_WIDTH * fontScale }]}>
          {intervals.map((interval, index) => (
            <IntervalLine
              key={index}
              index={index}
              interval={interval}
              weekly={weekly}
              onChange={onChange}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface IntervalLineProps extends Omit<DayHoursRowProps, 'day'> {
  /** An element of `weekly`. */
  interval: OfficeInterval;
  /** The interval's index within its day. */
  index: number;
}

function IntervalLine({ interval, index, weekly, onChange }: IntervalLineProps) {
  const styles = useStyles();
  const dayName = moment.weekdays(interval.day);
  const name = index === 0 ? dayName : `${dayName} period ${index + 1}`;
  const lastsFullDay = interval.start === interval.end;

  function changeInterval(changes: Partial<OfficeInterval>) {
    onChange(weekly.map((item) => (item === interval ? { ...interval, ...changes } : item)));
  }

  return (
    <View>
      <View style={styles.line}>
        <TimeButton
          label={`${name} opens`}
          time={interval.start}
          onChange={(start) => changeInterval({ start })}
        />
        <Text aria-hidden variant="subhead" color="textMuted">
          –
        </Text>
        <TimeButton
          label={`${name} closes`}
          time={interval.end}
          onChange={(end) => changeInterval({ end })}
        />
        {index === 0 ? (
          <IconButton
            icon="add-circle-outline"
            label={`Add a period on ${dayName}`}
            size={ACTION_SIZE}
            isDisabled={getDayIntervals(weekly, interval.day).length >= MAX_INTERVALS_PER_DAY}
            onPress={() => onChange(addInterval(weekly, interval.day))}
          />
        ) : (
          <IconButton
            icon="remove-circle-outline"
            label={`Remove ${name}`}
            size={ACTION_SIZE}
            color="textMuted"
            onPress={() => onChange(weekly.filter((item) => item !== interval))}
          />
        )}
      </View>
      {(lastsFullDay || isOvernight(interval)) && (
        <Text variant="caption" color="accent" style={styles.note}>
          {lastsFullDay ? 'Open for 24 hours' : 'Ends the next day'}
        </Text>
      )}
    </View>
  );
}

interface TimeButtonProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

function TimeButton({ label, time, onChange }: TimeButtonProps) {
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const date = parseTimeOfDay(time);

  function handleConfirm(chosenDate: Date) {
    setIsPicking(false);
    onChange(toTimeOfDay(chosenDate));
  }

  return (
    <View style={styles.timeColumn}>
      <PressableScale
        aria-label={`${label} at ${formatTime(date)}`}
        hitSlop={getHitSlop(sizes.controlSmall)}
        onPress={() => setIsPicking(true)}
        style={styles.timeButton}
      >
        <Text variant="subhead" weight="medium" align="center">
          {formatTime(date)}
        </Text>
      </PressableScale>
      {isPicking && (
        <DateTimePicker
          mode="time"
          title={label}
          value={date}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: 13,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.controlSmall,
  },
  dayName: { minWidth: 36 },
  closed: { alignSelf: 'center' },
  intervals: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  note: { marginTop: spacing.xs },
  timeColumn: { flex: 1 },
  timeButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.controlSmall,
    borderRadius: radii.tile,
    backgroundColor: colors.fill,
  },
}));

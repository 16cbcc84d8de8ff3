import moment, { type Moment } from 'moment';
import { useState } from 'react';
import { View } from 'react-native';

import { buildGridBars, describeWeeklyHours, type GridBar } from '../../availability/hoursGrid';
import { DAYS, MINUTES_PER_DAY, type OfficeInterval } from '../../availability/weeklyHours';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, spacing } from '../../theme';
import { Card, Text, type TextProps } from '../ui';

const DAY_COLUMN_WIDTH = 40;
const BAR_HEIGHT = 22;
const BAR_RADIUS = 7;
const MARKER_WIDTH = 48;
/** The average width of a character of a bar's label. */
const LABEL_CHARACTER_WIDTH = 6.5;
const AXIS_MARKS = [
  { minute: 6 * 60, label: '6 AM' },
  { minute: 12 * 60, label: 'Noon' },
  { minute: 18 * 60, label: '6 PM' },
];

function toPercentOfDay(minuteCount: number) {
  return `${(100 * minuteCount) / MINUTES_PER_DAY}%` as const;
}

interface HoursGridProps {
  weekly: OfficeInterval[];
  /** In the business's zone. */
  now: Moment;
  onPress: () => void;
}

/** The week as seven 24-hour tracks. The whole card is one button. */
export function HoursGrid({ weekly, now, onPress }: HoursGridProps) {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const bars = weekly.flatMap(buildGridBars);

  return (
    <Card
      aria-label={`Office hours. ${describeWeeklyHours(weekly)}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.days}>
        {DAYS.map((day) => (
          <DayTrack
            key={day}
            day={day}
            bars={bars.filter((bar) => bar.day === day)}
            isToday={day === now.day()}
            trackWidth={trackWidth}
          />
        ))}
        <View
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.trackOverlay}
        >
          <NowMarker minute={now.hour() * 60 + now.minute()} />
        </View>
      </View>
      <View style={styles.axis}>
        <GridText>12 AM</GridText>
        {AXIS_MARKS.map(({ minute, label }) => (
          <View key={minute} style={[styles.marker, { left: toPercentOfDay(minute) }]}>
            <GridText>{label}</GridText>
          </View>
        ))}
        <GridText>12 AM</GridText>
      </View>
    </Card>
  );
}

/** Text inside the drawing keeps its size. The editor lists the same times in scalable text. */
function GridText(props: TextProps) {
  return <Text variant="caption2" color="textMuted" allowFontScaling={false} {...props} />;
}

interface DayTrackProps {
  day: number;
  bars: GridBar[];
  isToday: boolean;
  trackWidth: number;
}

function DayTrack({ day, bars, isToday, trackWidth }: DayTrackProps) {
  const styles = useStyles();
  return (
    <View style={styles.day}>
      <Text
        variant="footnote"
        weight={isToday ? 'semibold' : 'medium'}
        color={isToday ? 'primaryText' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.dayName}
      >
        {moment.weekdaysShort(day)}
      </Text>
      <View style={styles.track}>
        {bars.length === 0 ? (
          <GridText align="center">Closed</GridText>
        ) : (
          AXIS_MARKS.map(({ minute }) => (
            <View key={minute} style={[styles.gridLine, { left: toPercentOfDay(minute) }]} />
          ))
        )}
        {bars.map((bar, index) => (
          <Bar key={index} bar={bar} isToday={isToday} trackWidth={trackWidth} />
        ))}
      </View>
    </View>
  );
}

function Bar({ bar, isToday, trackWidth }: { bar: GridBar; isToday: boolean; trackWidth: number }) {
  const styles = useStyles();
  const minuteCount = bar.endMinute - bar.startMinute;
  const labelWidth = (trackWidth * minuteCount) / MINUTES_PER_DAY - spacing.sm;
  return (
    <View
      style={[
        styles.bar,
        isToday && styles.todayBar,
        { left: toPercentOfDay(bar.startMinute), width: toPercentOfDay(minuteCount) },
      ]}
    >
      <GridText
        weight="semibold"
        color={isToday ? 'onPrimary' : 'text'}
        numberOfLines={1}
        style={styles.barLabel}
      >
        {bar.labels.find((label) => label.length * LABEL_CHARACTER_WIDTH <= labelWidth)}
      </GridText>
    </View>
  );
}

function NowMarker({ minute }: { minute: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { left: toPercentOfDay(minute) }]}>
      <View style={styles.nowTag}>
        <GridText weight="semibold" color="background">
          Now
        </GridText>
      </View>
      <View style={styles.nowLine} />
    </View>
  );
}

const fullHeight = { position: 'absolute', top: 0, bottom: 0 } as const;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: 10, paddingBottom: spacing.md },
  days: { paddingTop: 18 },
  day: { flexDirection: 'row', alignItems: 'center', height: 30 },
  dayName: { width: DAY_COLUMN_WIDTH },
  track: {
    flex: 1,
    justifyContent: 'center',
    height: BAR_HEIGHT,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.fill,
  },
  gridLine: { ...fullHeight, width: 1, backgroundColor: colors.surface },
  bar: {
    ...fullHeight,
    justifyContent: 'center',
    minWidth: 2,
    borderRadius: BAR_RADIUS,
    backgroundColor: colors.primaryMuted,
  },
  todayBar: { backgroundColor: colors.primary },
  barLabel: { marginLeft: spacing.sm },
  trackOverlay: { ...fullHeight, left: DAY_COLUMN_WIDTH, right: 0 },
  marker: {
    ...fullHeight,
    alignItems: 'center',
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
  },
  nowTag: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  nowLine: { flex: 1, width: 2, marginBottom: 2, backgroundColor: colors.text },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 2,
    marginLeft: DAY_COLUMN_WIDTH,
  },
}));

import { Card } from '@Components/Card';
import { ProgressBar } from '@Components/ProgressBar';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { ClockStyle } from '@Domain/Launcher/widget';
import { getWeekday } from '@Domain/Time/isoDate';
import { getIsoWeek } from '@Domain/Time/period';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import { formatMinutes } from '@Utils/formatDuration';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeInWords } from '../formatTimeInWords';
import { CLOCK_STYLE_LABELS } from '../widgetLabels';
import { AnalogClockFace } from './AnalogClockFace';

interface ClockProps {
  minute: number;
  date: string;
}

function AnalogClock({ minute, date }: ClockProps): ReactElement {
  const { formatDayAndMonth } = useTimeFormatter();

  return (
    <View style={styles.analog}>
      <AnalogClockFace minute={minute} />
      <View style={styles.fill}>
        <Text variant="heading">{formatWeekdayName(getWeekday(date), 'long')}</Text>
        <Text tone="secondary">
          {formatDayAndMonth(date, 'long')} · week {getIsoWeek(date).week}
        </Text>
      </View>
    </View>
  );
}

function DigitalClock({ minute, date }: ClockProps): ReactElement {
  const { formatTimeParts, formatDate } = useTimeFormatter();
  const { digits, dayPeriod } = formatTimeParts(minute);

  return (
    <>
      <View style={styles.baselineRow}>
        <Text variant="timer">{digits}</Text>
        {dayPeriod !== null && <Text variant="appRow">{dayPeriod}</Text>}
      </View>
      <Text tone="secondary">{formatDate(date, 'long')}</Text>
    </>
  );
}

function WordClock({ minute, date }: ClockProps): ReactElement {
  const { formatDate } = useTimeFormatter();

  return (
    <>
      <Text variant="figure" weight="light">
        {formatTimeInWords(minute)}
      </Text>
      <Text tone="secondary">{formatDate(date, 'long')}</Text>
    </>
  );
}

function DayProgressClock({ minute }: ClockProps): ReactElement {
  const { formatTime } = useTimeFormatter();

  return (
    <>
      <View style={[styles.baselineRow, styles.spread]}>
        <Text variant="figure">{formatTime(minute)}</Text>
        <Text tone="secondary">{formatMinutes(MINUTES_PER_DAY - minute)} left today</Text>
      </View>
      <ProgressBar progress={minute / MINUTES_PER_DAY} style={styles.progress} />
    </>
  );
}

const CLOCKS: Record<ClockStyle, ComponentType<ClockProps>> = {
  analog: AnalogClock,
  digital: DigitalClock,
  words: WordClock,
  dayProgress: DayProgressClock,
};

export function ClockWidget({ clockStyle }: { clockStyle: ClockStyle }): ReactElement {
  const minute = useCurrentMinute();
  const date = useToday();
  const { formatTime, formatDate } = useTimeFormatter();
  const Clock = CLOCKS[clockStyle];

  return (
    <Card
      accessible
      role="img"
      aria-label={`${CLOCK_STYLE_LABELS[clockStyle]}, ${formatTime(minute)}, ${formatDate(date, 'long')}`}
    >
      <Clock minute={minute} date={date} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  analog: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
  baselineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  spread: { justifyContent: 'space-between' },
  progress: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});

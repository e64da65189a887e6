import { Text } from '@Components/Text';
import { RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { DayOccupancy } from '@Domain/Planner/freeTime';
import { getEndMinute, type TimeSpan } from '@Domain/Planner/task';
import { getOffsetAtMinute, type TimeScale } from '@Domain/Planner/timelineLayout';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_TIME_LABEL_SCALE, useTimelineMetrics } from '../Hooks/useTimelineMetrics';

const HOURS = Array.from({ length: MINUTES_PER_DAY / MINUTES_PER_HOUR + 1 }, (_, hour) => hour);
const HOUR_ROW_HEIGHT = 20;
const SLOT_MINUTES = 30;
const SLOTS: TimeSpan[] = Array.from({ length: MINUTES_PER_DAY / SLOT_MINUTES }, (_, index) => ({
  startMinute: index * SLOT_MINUTES,
  durationMinutes: SLOT_MINUTES,
}));

/** The hour lines, and the half-hour slots whose tap starts a task at their first free minute. */
export function TimelineGrid({ date, scale }: { date: IsoDate; scale: TimeScale }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const { gutterWidth } = useTimelineMetrics();
  const occupancy = new DayOccupancy(useTasksOnDate(date));
  const hourUnderNowMarker = useStore(useStores().clock, (now) => {
    const hour = Math.round(now.minute / MINUTES_PER_HOUR);
    const distance =
      getOffsetAtMinute(scale, now.minute) - getOffsetAtMinute(scale, hour * MINUTES_PER_HOUR);
    return now.date === date && Math.abs(distance) < HOUR_ROW_HEIGHT ? hour : null;
  });

  return (
    <>
      {HOURS.map((hour) => (
        <View
          key={hour}
          aria-hidden
          style={[styles.hour, { top: getOffsetAtMinute(scale, hour * MINUTES_PER_HOUR) }]}
        >
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_TIME_LABEL_SCALE}
            style={{ width: gutterWidth - SCREEN_MARGIN }}
          >
            {hour !== hourUnderNowMarker && formatter.formatHour(hour)}
          </Text>
          <View style={[styles.line, { backgroundColor: colors.divider }]} />
        </View>
      ))}
      {SLOTS.map((slot) => {
        const startMinute = occupancy.findFirstFreeMinute(slot);
        const top = getOffsetAtMinute(scale, slot.startMinute);
        const height = getOffsetAtMinute(scale, getEndMinute(slot)) - top;
        return (
          <Pressable
            key={slot.startMinute}
            role="button"
            aria-label={`Add a task at ${formatter.formatTime(startMinute)}`}
            hitSlop={{ left: gutterWidth }}
            onPress={() => navigation.navigate('TaskEditor', { prefill: { date, startMinute } })}
            style={({ pressed }) => [
              styles.slot,
              { top, height, left: gutterWidth },
              pressed && { backgroundColor: colors.surface },
            ]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  hour: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: HOUR_ROW_HEIGHT,
    marginTop: -HOUR_ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flex: 1, height: 1 },
  slot: { position: 'absolute', right: SCREEN_MARGIN, borderRadius: RADIUS.block },
});

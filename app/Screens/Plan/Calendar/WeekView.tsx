import { EmptyState } from '@Components/EmptyState';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import { getWeekday, getYear, listDates } from '@Domain/Time/isoDate';
import { getWeekRange } from '@Domain/Time/period';
import { useTasksInRange } from '@Hooks/Planner/useTasks';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DayNumber, MAX_GRID_FONT_SCALE } from './DayNumber';
import { type CalendarViewProps, PeriodFrame } from './PeriodFrame';
import { HOUR_AXIS_WIDTH, WeekTimeline } from './WeekTimeline';

export function WeekView({ date, onDateChange, onOpenDay }: CalendarViewProps): ReactElement {
  const formatter = useTimeFormatter();
  const today = useToday();
  const isLandscape = useIsLandscape();
  const paddingBottom = useBottomClearance();
  const range = getWeekRange(date, formatter.firstWeekday);
  const dates = listDates(range);
  const tasks = useTasksInRange(range);
  const year = getYear(range.endDate);
  const title = formatter.formatDateRange(range) + (year === getYear(today) ? '' : ` ${year}`);

  return (
    <PeriodFrame unit="week" title={title} date={date} onDateChange={onDateChange}>
      <View style={[styles.header, tasks.length > 0 && styles.aboveTimeline]}>
        {dates.map((day) => (
          <Touchable
            key={day}
            aria-label={formatter.formatDate(day, 'long')}
            onPress={() => onOpenDay(day)}
            style={[styles.day, isLandscape && styles.wideDay]}
          >
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
              {formatWeekdayName(getWeekday(day), 'short')}
            </Text>
            <DayNumber date={day} />
          </Touchable>
        ))}
      </View>
      {tasks.length > 0 ? (
        <WeekTimeline
          key={range.startDate}
          dates={dates}
          firstStartMinute={Math.min(...tasks.map((task) => task.startMinute))}
          onOpenDay={onOpenDay}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.empty, { paddingBottom }]}>
          <EmptyState
            illustration="timeline"
            title="Nothing planned this week"
            message="Tap a day to plan it."
            action={{ label: 'Plan a day', onPress: () => onOpenDay(date) }}
          />
        </ScrollView>
      )}
    </PeriodFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  aboveTimeline: { paddingLeft: HOUR_AXIS_WIDTH },
  // Seven columns beside the hour axis are narrower than the default minimum.
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: 2, paddingBottom: SPACING.xs },
  wideDay: { minHeight: 0, flexDirection: 'row', gap: SPACING.xs },
  empty: { flexGrow: 1 },
});

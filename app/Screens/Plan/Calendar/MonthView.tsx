import { CategoryDot } from '@Components/CategoryDot';
import { Touchable } from '@Components/Touchable';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { sumMinutesByCategory } from '@Domain/Calendar/plannedTime';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { getMonthRange } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useTasksInRange, useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DayNumber } from './DayNumber';
import { describeDay, formatMonthAndYear } from './describeCalendar';
import { MonthGrid } from './MonthGrid';
import { type CalendarViewProps, PeriodFrame } from './PeriodFrame';
import { PlannedTimeCard } from './PlannedTimeCard';

const DOT_SIZE = 6;

function MonthDay({ date, onPress }: { date: IsoDate; onPress(): void }): ReactElement {
  const formatter = useTimeFormatter();
  const categories = sumMinutesByCategory(useTasksOnDate(date)).map(({ category }) => category);
  const labels = categories.map((category) => CATEGORY_LABELS[category]);

  return (
    <Touchable
      aria-label={describeDay(date, labels, formatter)}
      onPress={onPress}
      style={styles.day}
    >
      <DayNumber date={date} />
      <View style={styles.dots}>
        {categories.map((category) => (
          <CategoryDot key={category} category={category} size={DOT_SIZE} />
        ))}
      </View>
    </Touchable>
  );
}

export function MonthView({ date, onDateChange, onOpenDay }: CalendarViewProps): ReactElement {
  const tasks = useTasksInRange(getMonthRange(date));
  const paddingBottom = useBottomClearance();

  return (
    <PeriodFrame
      unit="month"
      title={formatMonthAndYear(date)}
      date={date}
      onDateChange={onDateChange}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <MonthGrid
          date={date}
          renderDay={(day) => <MonthDay date={day} onPress={() => onOpenDay(day)} />}
        />
        <PlannedTimeCard categoryTimes={sumMinutesByCategory(tasks)} />
      </ScrollView>
    </PeriodFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  day: { minHeight: 60, alignItems: 'center', justifyContent: 'flex-start', gap: SPACING.xs },
  dots: { flexDirection: 'row', gap: 3 },
});

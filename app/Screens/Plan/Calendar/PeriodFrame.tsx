import { PeriodNavigator } from '@Components/PeriodNavigator';
import { SwipeArea } from '@Components/SwipeArea';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { getPeriodRange, type PeriodUnit, shiftPeriod } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface CalendarViewProps {
  /** Any date in the period to show. */
  date: IsoDate;
  onDateChange(date: IsoDate): void;
  onOpenDay(date: IsoDate): void;
}

interface PeriodFrameProps extends Omit<CalendarViewProps, 'onOpenDay'> {
  unit: PeriodUnit;
  title: string;
  children: ReactNode;
}

/** A period's title and content. Arrows and swipes lead to the adjacent periods. */
export function PeriodFrame({
  unit,
  title,
  date,
  onDateChange,
  children,
}: PeriodFrameProps): ReactElement {
  const { firstWeekday } = useTimeFormatter();
  const today = useToday();

  // The add button uses the selected date, which in the current period should be today.
  function showAdjacentPeriod(direction: 1 | -1): void {
    const nextDate = shiftPeriod(unit, date, direction);
    const { startDate, endDate } = getPeriodRange(unit, nextDate, firstWeekday);
    onDateChange(startDate <= today && today <= endDate ? today : nextDate);
  }

  return (
    <View style={styles.frame}>
      <PeriodNavigator
        title={title}
        periodName={unit}
        onPrevious={() => showAdjacentPeriod(-1)}
        onNext={() => showAdjacentPeriod(1)}
        style={styles.navigator}
      />
      <SwipeArea testID="period-swipe" onSwipe={showAdjacentPeriod} style={styles.frame}>
        {children}
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  navigator: { marginVertical: 0, paddingHorizontal: SCREEN_MARGIN - SPACING.xs },
});

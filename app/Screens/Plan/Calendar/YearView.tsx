import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { summarizeFocus } from '@Domain/Calendar/focusHeatmap';
import { listMonthStarts } from '@Domain/Calendar/monthGrid';
import { getYearRange } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useFocusMinutesByDate } from '@Hooks/Focus/useFocusHistory';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatYearTitle } from './describeCalendar';
import { FocusMonthSheet } from './FocusMonthSheet';
import { HeatLegend } from './HeatLegend';
import { MonthHeatmap } from './MonthHeatmap';
import { type CalendarViewProps, PeriodFrame } from './PeriodFrame';
import { YearSummaryCard } from './YearSummaryCard';

export function YearView({ date, onDateChange, onOpenDay }: CalendarViewProps): ReactElement {
  const minutesByDate = useFocusMinutesByDate(getYearRange(date));
  const paddingBottom = useBottomClearance();
  const isLandscape = useIsLandscape();
  const [enlargedMonthStart, setEnlargedMonthStart] = useState<IsoDate | null>(null);
  const summary = summarizeFocus(minutesByDate);
  const hasFocus = summary.focusDayCount > 0;
  const title = formatYearTitle(date, summary.totalMinutes);

  return (
    <PeriodFrame unit="year" title={title} date={date} onDateChange={onDateChange}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {hasFocus ? <HeatLegend /> : <YearSummaryCard summary={summary} />}
        <View style={styles.months}>
          {listMonthStarts(date).map((monthStart) => (
            <View key={monthStart} style={isLandscape ? styles.sixth : styles.third}>
              <MonthHeatmap
                monthStart={monthStart}
                minutesByDate={minutesByDate}
                onPress={() => setEnlargedMonthStart(monthStart)}
              />
            </View>
          ))}
        </View>
        {hasFocus && <YearSummaryCard summary={summary} />}
      </ScrollView>
      {enlargedMonthStart !== null && (
        <FocusMonthSheet
          monthStart={enlargedMonthStart}
          minutesByDate={minutesByDate}
          onOpenDay={onOpenDay}
          onClose={() => setEnlargedMonthStart(null)}
        />
      )}
    </PeriodFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  third: { width: '33.3%' },
  sixth: { width: '16.6%' },
});

import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getHeatLevel, summarizeFocus } from '@Domain/Calendar/focusHeatmap';
import { listDates } from '@Domain/Time/isoDate';
import { getMonthRange } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayNumber } from './DayNumber';
import { describeDay, describeFocus, formatMonthAndYear } from './describeCalendar';
import { getHeatColor } from './getHeatColor';
import { MonthGrid } from './MonthGrid';

interface FocusDayProps {
  date: IsoDate;
  minutes: number;
  onPress(): void;
}

function FocusDay({ date, minutes, onPress }: FocusDayProps): ReactElement {
  const theme = useTheme();
  const formatter = useTimeFormatter();
  const hasFocus = getHeatLevel(minutes) > 0;
  const description = hasFocus ? `${formatMinutes(minutes)} of focus` : 'no focus';

  return (
    <Touchable
      aria-label={describeDay(date, [description], formatter)}
      onPress={onPress}
      style={styles.day}
    >
      <DayNumber date={date} />
      <View style={[styles.bar, { backgroundColor: getHeatColor(theme, minutes) }]} />
      {hasFocus && (
        <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1}>
          {formatMinutes(minutes)}
        </Text>
      )}
    </Touchable>
  );
}

interface FocusMonthSheetProps {
  monthStart: IsoDate;
  minutesByDate: ReadonlyMap<IsoDate, number>;
  onOpenDay(date: IsoDate): void;
  onClose(): void;
}

/** One month of the heatmap, enlarged so that each day is a full-size target. */
export function FocusMonthSheet({
  monthStart,
  minutesByDate,
  onOpenDay,
  onClose,
}: FocusMonthSheetProps): ReactElement {
  const summary = summarizeFocus(minutesByDate, listDates(getMonthRange(monthStart)));

  return (
    <Sheet
      isVisible
      title={formatMonthAndYear(monthStart)}
      subtitle={describeFocus(summary)}
      onClose={onClose}
    >
      <MonthGrid
        date={monthStart}
        renderDay={(date) => (
          <FocusDay
            date={date}
            minutes={minutesByDate.get(date) ?? 0}
            onPress={() => onOpenDay(date)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { height: 66, alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
  bar: { width: 30, height: 6, borderRadius: RADIUS.full },
});

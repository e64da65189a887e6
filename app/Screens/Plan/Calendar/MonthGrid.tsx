import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { buildMonthGrid } from '@Domain/Calendar/monthGrid';
import { listWeekdays } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from './DayNumber';

interface MonthGridProps {
  date: IsoDate;
  renderDay(date: IsoDate): ReactElement;
}

/** The month of `date` in seven columns, under the weekday names. */
export function MonthGrid({ date, renderDay }: MonthGridProps): ReactElement {
  const { firstWeekday } = useTimeFormatter();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekdayName(weekday, 'short')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(date, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((day, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {day !== null && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin gives each column 48 dp on a 360 dp screen.
  grid: { marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: SPACING.sm },
  cell: { flex: 1 },
});

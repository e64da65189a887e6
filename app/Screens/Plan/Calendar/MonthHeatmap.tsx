import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { summarizeFocus } from '@Domain/Calendar/focusHeatmap';
import { buildMonthGrid } from '@Domain/Calendar/monthGrid';
import type { IsoDate } from '@Domain/Time/types';
import { DAYS_PER_WEEK } from '@Domain/Time/units';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatMonthName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { describeFocus } from './describeCalendar';
import { getHeatColor } from './getHeatColor';

// In viewBox units.
const CELL_PITCH = 15;
const CELL_SIZE = 12;
const CELL_MARGIN = (CELL_PITCH - CELL_SIZE) / 2;

interface MonthHeatmapProps {
  monthStart: IsoDate;
  minutesByDate: ReadonlyMap<IsoDate, number>;
  onPress(): void;
}

/** One month of the year's heatmap. Its cells are too small to tap, so the month is the target. */
export function MonthHeatmap({
  monthStart,
  minutesByDate,
  onPress,
}: MonthHeatmapProps): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const weeks = buildMonthGrid(monthStart, useTimeFormatter().firstWeekday);
  const cells = weeks.flat();
  const summary = summarizeFocus(
    minutesByDate,
    cells.filter((date) => date !== null),
  );

  return (
    <Touchable
      aria-label={`${formatMonthName(monthStart, 'long')}: ${describeFocus(summary)}`}
      onPress={onPress}
      style={styles.month}
    >
      <Text variant="detail" tone="secondary">
        {formatMonthName(monthStart, 'short')}
      </Text>
      <View style={[styles.grid, { aspectRatio: DAYS_PER_WEEK / weeks.length }]}>
        <Svg
          viewBox={`0 0 ${DAYS_PER_WEEK * CELL_PITCH} ${weeks.length * CELL_PITCH}`}
          style={StyleSheet.absoluteFill}
        >
          {cells.map(
            (date, index) =>
              date !== null && (
                <Rect
                  key={date}
                  x={(index % DAYS_PER_WEEK) * CELL_PITCH + CELL_MARGIN}
                  y={Math.floor(index / DAYS_PER_WEEK) * CELL_PITCH + CELL_MARGIN}
                  width={CELL_SIZE}
                  height={CELL_SIZE}
                  rx={3}
                  fill={getHeatColor(theme, minutesByDate.get(date) ?? 0)}
                  stroke={date === today ? theme.colors.text : 'none'}
                  strokeWidth={CELL_MARGIN}
                />
              ),
          )}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { gap: 2, paddingHorizontal: 6, paddingBottom: SPACING.sm },
  grid: { pointerEvents: 'none' },
});

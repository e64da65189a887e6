import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { findNextOccurrence } from '@Domain/Planner/series';
import { listWeekdays } from '@Domain/Time/period';
import type { Weekday } from '@Domain/Time/types';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from './fieldProps';

export function RepeatField({ input, color, onChange }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const { date, repeatWeekdays } = input;
  const firstDate = findNextOccurrence({ repeatWeekdays, startDate: date, endDate: null }, date);
  const startsLater = firstDate !== null && firstDate !== date;

  function toggleWeekday(weekday: Weekday): void {
    onChange({
      repeatWeekdays: repeatWeekdays.includes(weekday)
        ? repeatWeekdays.filter((selected) => selected !== weekday)
        : [...repeatWeekdays, weekday].sort(),
    });
  }

  return (
    <>
      <SectionHeader
        title="Repeat weekly"
        detail={startsLater ? `Next on ${formatter.formatDate(firstDate, 'short')}` : undefined}
      />
      <View style={styles.row}>
        {listWeekdays(formatter.firstWeekday).map((weekday) => {
          const isSelected = repeatWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekdayName(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.day, { backgroundColor: isSelected ? color : colors.surface }]}>
                <Text weight="medium" color={isSelected ? colors.background : colors.text}>
                  {formatWeekdayName(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the part of the outer targets that is outside their circles.
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACING.xs },
  target: { flex: 1, alignItems: 'center' },
  day: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});

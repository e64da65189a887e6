import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { findNextInstanceDate } from '@Domain/Planner/series';
import { listWeekdays } from '@Domain/Time/period';
import type { Weekday } from '@Domain/Time/types';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from './fieldProps';

const DAY_SIZE = 42;
const HIT_SLOP = (MIN_TOUCH_TARGET - DAY_SIZE) / 2;

export function RepeatField({ input, color, onChange }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const { date, repeatWeekdays } = input;
  const firstDate = findNextInstanceDate({ repeatWeekdays, startDate: date, endDate: null }, date);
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
      <View hitSlop={HIT_SLOP} style={styles.row}>
        {listWeekdays(formatter.firstWeekday).map((weekday) => {
          const isSelected = repeatWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekdayName(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              hitSlop={HIT_SLOP}
              style={[styles.day, { backgroundColor: isSelected ? color : colors.surface }]}
            >
              <Text weight="medium" color={isSelected ? colors.background : colors.text}>
                {formatWeekdayName(weekday, 'narrow')}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { minWidth: DAY_SIZE, minHeight: DAY_SIZE, alignItems: 'center', borderRadius: RADIUS.full },
});

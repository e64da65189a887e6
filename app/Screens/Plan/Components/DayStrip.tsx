import { SwipeArea } from '@Components/SwipeArea';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getDayOfMonth, getWeekday, listDates } from '@Domain/Time/isoDate';
import { getWeekRange, shiftPeriod } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_FONT_SCALE = 1.3;

interface DayStripProps {
  date: IsoDate;
  onDateChange(date: IsoDate): void;
}

/** The week of `date`. A swipe shows the next or the previous week. */
export function DayStrip({ date, onDateChange }: DayStripProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const today = useToday();

  return (
    <SwipeArea
      testID="week-swipe"
      onSwipe={(direction) => onDateChange(shiftPeriod('week', date, direction))}
      style={styles.strip}
    >
      {listDates(getWeekRange(date, formatter.firstWeekday)).map((day) => {
        const isSelected = day === date;
        const restingTone = day === today ? 'accent' : 'primary';
        return (
          <Touchable
            key={day}
            aria-label={formatter.formatDate(day, 'long')}
            aria-selected={isSelected}
            onPress={() => onDateChange(day)}
            style={styles.day}
          >
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatWeekdayName(getWeekday(day), 'short')}
            </Text>
            <View
              style={[
                styles.number,
                day === today && { borderColor: colors.accent },
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <Text
                weight="medium"
                tone={isSelected ? 'onAccent' : restingTone}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {getDayOfMonth(day)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
});

import { Text } from '@Components/Text';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getDayOfMonth } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Seven columns do not fit a phone's width at a larger scale. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** The day of the month, in a filled circle when it is today. */
export function DayNumber({ date }: { date: IsoDate }): ReactElement {
  const { colors } = useTheme();
  const isToday = useToday() === date;

  return (
    <View style={[styles.circle, isToday && { backgroundColor: colors.accent }]}>
      <Text
        weight="medium"
        tone={isToday ? 'onAccent' : 'primary'}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});

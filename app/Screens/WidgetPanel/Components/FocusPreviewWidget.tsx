import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getPhaseTimer } from '@Domain/Focus/focusPhase';
import { DEFAULT_SESSION_MINUTES } from '@Domain/Focus/sessionLength';
import { addDays, getWeekday, listDates } from '@Domain/Time/isoDate';
import { DAYS_PER_WEEK } from '@Domain/Time/units';
import { useFocusMinutesByDate } from '@Hooks/Focus/useFocusHistory';
import { useFocusPhase } from '@Hooks/Focus/useFocusPhase';
import { useFocusPrefs } from '@Hooks/Focus/useFocusPrefs';
import { useStartSession } from '@Hooks/Focus/useStartSession';
import { useToday } from '@Hooks/useClock';
import { useNavigation } from '@react-navigation/native';
import { formatWeekdayName } from '@Utils/calendarNames';
import { formatMinutes } from '@Utils/formatDuration';
import { mixColors } from '@Utils/mixColors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FOCUS_PREVIEW_LABEL } from '../widgetLabels';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 52;
const PAST_BAR_COLOR_RATIO = 0.35;

function SessionButton(): ReactElement {
  const navigation = useNavigation();
  const startSession = useStartSession();
  const [{ plannedMinutes }] = useFocusPrefs();

  return getPhaseTimer(useFocusPhase()) === null ? (
    <Button size="small" label={`Start ${plannedMinutes} min`} onPress={() => startSession()} />
  ) : (
    <Button size="small" label="Show timer" onPress={() => navigation.navigate('FocusSession')} />
  );
}

export function FocusPreviewWidget(): ReactElement {
  const { colors, categoryColors } = useTheme();
  const today = useToday();
  const range = { startDate: addDays(today, 1 - DAYS_PER_WEEK), endDate: today };
  const minutesByDate = useFocusMinutesByDate(range);
  const days = listDates(range).map((date) => ({
    date,
    weekday: getWeekday(date),
    minutes: minutesByDate.get(date) ?? 0,
  }));
  const maxMinutes = Math.max(DEFAULT_SESSION_MINUTES, ...days.map((day) => day.minutes));
  const pastBarColor = mixColors(categoryColors.FOCUS, colors.surface, PAST_BAR_COLOR_RATIO);
  const summary = days
    .map((day) => `${formatWeekdayName(day.weekday, 'long')} ${formatMinutes(day.minutes)}`)
    .join(', ');

  return (
    <Card>
      <Text variant="detail" tone="secondary">
        {FOCUS_PREVIEW_LABEL}
      </Text>
      <View style={styles.total}>
        <Text variant="figure">{formatMinutes(minutesByDate.get(today) ?? 0)}</Text>
        <SessionButton />
      </View>
      <View accessible role="img" aria-label={`Last seven days: ${summary}`} style={styles.chart}>
        {days.map(({ date, weekday, minutes }) => (
          <View key={date} style={styles.day}>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT),
                  backgroundColor: date === today ? categoryColors.FOCUS : pastBarColor,
                },
              ]}
            />
            <Text variant="caption" tone="secondary" align="center">
              {formatWeekdayName(weekday, 'narrow')}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, marginTop: SPACING.sm },
  day: { flex: 1, gap: SPACING.xs },
  bar: { borderRadius: 6 },
});

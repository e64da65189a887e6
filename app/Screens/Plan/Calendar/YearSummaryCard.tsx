import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { type FocusSummary, HEAT_LEVEL_MINUTES } from '@Domain/Calendar/focusHeatmap';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFocus } from './describeCalendar';
import { getHeatColor } from './getHeatColor';

/** The heatmap's text summary and legend, or what fills an empty heatmap. */
export function YearSummaryCard({ summary }: { summary: FocusSummary }): ReactElement {
  const theme = useTheme();
  const formatter = useTimeFormatter();
  const navigation = useNavigation();
  const { bestDay } = summary;

  if (bestDay === null) {
    return (
      <Card style={styles.emptyCard}>
        <Text weight="semibold">{describeFocus(summary)}</Text>
        <Text variant="detail" tone="secondary">
          Each day that you focus fills a square.
        </Text>
        <Button
          variant="text"
          size="small"
          label="Start a session"
          onPress={() => navigation.navigate('Tabs', { screen: 'Focus' })}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Text weight="semibold">{describeFocus(summary)}</Text>
      <Text variant="detail" tone="secondary">
        {`Best day: ${formatter.formatDayAndMonth(bestDay.date, 'long')}, ${formatMinutes(bestDay.minutes)}`}
      </Text>
      <View aria-hidden style={styles.legend}>
        {HEAT_LEVEL_MINUTES.filter((minutes) => minutes > 0).map((minutes) => (
          <View key={minutes} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: getHeatColor(theme, minutes) }]} />
            <Text variant="caption" tone="secondary">{`${formatMinutes(minutes)}+`}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'flex-start', paddingBottom: SPACING.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});

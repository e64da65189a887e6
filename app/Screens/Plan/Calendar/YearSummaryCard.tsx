import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { FocusSummary } from '@Domain/Calendar/focusHeatmap';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeFocus } from './describeCalendar';

/** The heatmap's text summary, or what fills an empty heatmap. */
export function YearSummaryCard({ summary }: { summary: FocusSummary }): ReactElement {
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
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { alignItems: 'flex-start', paddingBottom: SPACING.xs },
});

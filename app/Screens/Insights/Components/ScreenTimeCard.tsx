import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { PeriodUsage } from '@Domain/Insights/periodUsage';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatUsageMs } from '@Utils/describeUsage';
import { formatCount } from '@Utils/formatCount';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildChartSeries, summarizeSeries } from '../chartSeries';
import type { InsightsPeriod } from '../insightsPeriod';
import { ChangeBadge } from './ChangeBadge';
import { UsageChart } from './UsageChart';

interface ScreenTimeCardProps {
  period: InsightsPeriod;
  usage: PeriodUsage;
}

function describeAverage(completeDayCount: number): string {
  return completeDayCount === 0
    ? 'daily average'
    : `average of ${formatCount(completeDayCount, 'full day')}`;
}

export function ScreenTimeCard({ period, usage }: ScreenTimeCardProps): ReactElement {
  const series = buildChartSeries(period.unit, usage.days, useToday(), useTimeFormatter());
  const isDay = period.unit === 'day';

  return (
    <Card>
      <Text variant="detail" tone="secondary">
        {isDay ? 'Screen time' : `Screen time, ${describeAverage(usage.completeDayCount)}`}
      </Text>
      <View style={styles.headline}>
        <Text variant="figure">{formatUsageMs(usage.dailyAverageMs)}</Text>
        <ChangeBadge period={period} />
      </View>
      <UsageChart label={`Screen time by ${isDay ? 'hour' : 'day'}`} series={series} />
      <Text variant="caption" tone="secondary" style={styles.summary}>
        {summarizeSeries(series)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  summary: { marginTop: SPACING.sm },
});

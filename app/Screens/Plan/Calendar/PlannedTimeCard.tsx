import { Card } from '@Components/Card';
import { CategoryDot } from '@Components/CategoryDot';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { CategoryTime } from '@Domain/Calendar/plannedTime';
import { sumBy } from '@Domain/Common/collections';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BAR_HEIGHT = 10;

export function PlannedTimeCard({
  categoryTimes,
}: {
  categoryTimes: CategoryTime[];
}): ReactElement {
  const { categoryColors } = useTheme();
  const totalMinutes = sumBy(categoryTimes, ({ minutes }) => minutes);

  if (totalMinutes === 0) {
    return (
      <Card>
        <Text weight="semibold">Nothing planned this month</Text>
        <Text variant="detail" tone="secondary">
          Tap a day to plan it.
        </Text>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.label}>
          Planned this month
        </Text>
        <Text tone="secondary">{formatMinutes(totalMinutes)}</Text>
      </View>
      <View style={styles.bar}>
        {categoryTimes.map(({ category, minutes }) => (
          <View
            key={category}
            style={[styles.segment, { flex: minutes, backgroundColor: categoryColors[category] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {categoryTimes.map(({ category, minutes }) => (
          <View key={category} style={styles.legendItem}>
            <CategoryDot category={category} />
            <Text variant="detail" style={styles.label}>
              {`${CATEGORY_LABELS[category]} ${formatMinutes(minutes)}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  legendItem: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});

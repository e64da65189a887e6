import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { HEAT_LEVEL_MINUTES } from '@Domain/Calendar/focusHeatmap';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHeatColor } from './getHeatColor';

export function HeatLegend(): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {HEAT_LEVEL_MINUTES.map((minutes) => (
        <View key={minutes} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: getHeatColor(theme, minutes) }]} />
          <Text variant="caption" tone="secondary">
            {minutes === 0 ? 'None' : `${formatMinutes(minutes)}+`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});

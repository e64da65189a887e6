import { PeriodNavigator } from '@Components/PeriodNavigator';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/layout';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useInsightsPeriod } from '../Hooks/useInsightsPeriod';
import { getPeriodTitle } from '../insightsPeriod';
import { PeriodReport } from './PeriodReport';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function PeriodBrowser(): ReactElement {
  const { period, setUnit, shift } = useInsightsPeriod();
  const title = getPeriodTitle(period, useToday(), useTimeFormatter());
  const isLandscape = useIsLandscape();

  return (
    <>
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={isLandscape && styles.fill}>
          <SegmentedControl
            label="Period"
            options={UNIT_OPTIONS}
            value={period.unit}
            onChange={setUnit}
          />
        </View>
        <PeriodNavigator
          title={title}
          periodName={period.unit}
          onPrevious={() => shift(-1)}
          onNext={() => shift(1)}
          isNextDisabled={period.isCurrent}
          style={isLandscape && styles.fill}
        />
      </View>
      <PeriodReport key={`${period.unit} ${period.range.startDate}`} period={period} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxxl },
  fill: { flex: 1 },
});

import { PeriodNavigator } from '@Components/PeriodNavigator';
import { SegmentedControl } from '@Components/SegmentedControl';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';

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

  return (
    <>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={period.unit}
        onChange={setUnit}
      />
      <PeriodNavigator
        title={title}
        periodName={period.unit}
        onPrevious={() => shift(-1)}
        onNext={() => shift(1)}
        isNextDisabled={period.isCurrent}
      />
      <PeriodReport key={`${period.unit} ${period.range.startDate}`} period={period} />
    </>
  );
}

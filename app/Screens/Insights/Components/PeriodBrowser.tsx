import { Banner } from '@Components/Banner';
import { PeriodNavigator } from '@Components/PeriodNavigator';
import { SegmentedControl } from '@Components/SegmentedControl';
import { useStores } from '@Contexts/RuntimeContext';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useInsightsPeriod } from '../Hooks/useInsightsPeriod';
import { getPeriodTitle } from '../insightsPeriod';
import { PeriodReport } from './PeriodReport';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function PeriodBrowser(): ReactElement {
  const { usageImport } = useStores();
  const status = useStore(usageImport, (state) => state.status);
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
      {status === 'failed' && (
        <Banner
          tone="warning"
          message="Couldn’t update your screen time."
          action={{ label: 'Try again', onPress: usageImport.requestImport }}
        />
      )}
      <PeriodReport
        key={`${period.unit} ${period.range.startDate}`}
        period={period}
        isImportPending={status === 'pending'}
      />
    </>
  );
}

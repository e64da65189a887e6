import { EmptyState } from '@Components/EmptyState';
import { FigureCard, FigureRow } from '@Components/Insights/FigureCard';
import { StoppedOpens } from '@Components/Insights/StoppedOpens';
import { LoadingState } from '@Components/LoadingState';
import { useTheme } from '@Contexts/ThemeContext';
import { sumBy } from '@Domain/Insights/collections';
import type { PeriodUsage } from '@Domain/Insights/periodUsage';
import type { DateRange } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { useFocusMinutesByDate } from '@Hooks/Focus/useFocusHistory';
import { formatUsageMs } from '@Utils/describeUsage';
import type { ReactElement } from 'react';

import { usePeriodUsage } from '../Hooks/usePeriodUsage';
import type { InsightsPeriod } from '../insightsPeriod';
import { ScreenTimeCard } from './ScreenTimeCard';
import { TopApps } from './TopApps';

function FocusAndDistraction({
  range,
  usage: { screenTimeMs, distractionMs },
}: {
  range: DateRange;
  usage: PeriodUsage;
}): ReactElement {
  const { categoryColors } = useTheme();
  const focusMinutes = [...useFocusMinutesByDate(range).values()];
  const focusMs = sumBy(focusMinutes, (minuteCount) => minuteCount * MS_PER_MINUTE);
  const distractionShare = screenTimeMs === 0 ? 0 : distractionMs / screenTimeMs;

  return (
    <FigureRow>
      <FigureCard
        title="Focus"
        figure={formatUsageMs(focusMs)}
        bar={{ progress: focusMs / screenTimeMs, color: categoryColors.FOCUS }}
        caption={`vs ${formatUsageMs(screenTimeMs)} on screen`}
      />
      <FigureCard
        title="Distraction"
        figure={formatUsageMs(distractionMs)}
        bar={{ progress: distractionShare, color: categoryColors.NON_FOCUS }}
        caption={
          distractionMs === 0
            ? 'in apps that you limit'
            : `${Math.round(distractionShare * 100)}% of screen time`
        }
      />
    </FigureRow>
  );
}

function NoUsage({ period }: { period: InsightsPeriod }): ReactElement {
  return period.isCurrent ? (
    <EmptyState
      illustration="chart"
      title="No screen time yet"
      message="Use your phone as usual, and your time will appear here."
    />
  ) : (
    <EmptyState
      illustration="chart"
      title={`No data for this ${period.unit}`}
      message="Android keeps only a few days of usage, so Evenhour knows only the days that it saved."
    />
  );
}

interface PeriodReportProps {
  period: InsightsPeriod;
  isImportPending: boolean;
}

export function PeriodReport({ period, isImportPending }: PeriodReportProps): ReactElement {
  const usage = usePeriodUsage(period);
  if (usage === null && isImportPending) {
    return <LoadingState label="Counting your screen time" />;
  }

  return (
    <>
      {usage === null ? (
        <NoUsage period={period} />
      ) : (
        <>
          <ScreenTimeCard period={period} usage={usage} />
          <FocusAndDistraction range={period.range} usage={usage} />
          <TopApps apps={usage.apps} />
        </>
      )}
      <StoppedOpens title="Opens stopped" {...period.range} />
    </>
  );
}

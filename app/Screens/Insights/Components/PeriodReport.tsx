import { Banner } from '@Components/Banner';
import { FigureCard, FigureRow } from '@Components/Insights/FigureCard';
import { StoppedOpens } from '@Components/Insights/StoppedOpens';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { sumBy } from '@Domain/Common/collections';
import type { PeriodUsage } from '@Domain/Insights/periodUsage';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { useFocusMinutesByDate } from '@Hooks/Focus/useFocusHistory';
import { formatUsageMs } from '@Utils/describeUsage';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { usePeriodUsage } from '../Hooks/usePeriodUsage';
import type { InsightsPeriod } from '../insightsPeriod';
import { NoUsage } from './NoUsage';
import { ScreenTimeCard } from './ScreenTimeCard';
import { TopApps } from './TopApps';

function FocusAndDistraction({
  focusMs,
  usage: { screenTimeMs, distractionMs },
}: {
  focusMs: number;
  usage: PeriodUsage;
}): ReactElement {
  const { categoryColors } = useTheme();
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

export function PeriodReport({ period }: { period: InsightsPeriod }): ReactElement {
  const { usageImport } = useStores();
  const status = useStore(usageImport, (state) => state.status);
  const usage = usePeriodUsage(period);
  const focusMinutes = [...useFocusMinutesByDate(period.range).values()];
  const focusMs = sumBy(focusMinutes, (minuteCount) => minuteCount * MS_PER_MINUTE);
  const retryAction = { label: 'Try again', onPress: usageImport.requestImport };

  return (
    <>
      {usage === null ? (
        <NoUsage period={period} status={status} retryAction={retryAction} />
      ) : (
        <>
          {status === 'failed' && (
            <Banner
              tone="warning"
              message="Couldn’t update your screen time."
              action={retryAction}
            />
          )}
          <ScreenTimeCard period={period} usage={usage} />
          <FocusAndDistraction focusMs={focusMs} usage={usage} />
          <TopApps apps={usage.apps} />
        </>
      )}
      {usage === null && focusMs > 0 && (
        <FigureRow>
          <FigureCard title="Focus" figure={formatUsageMs(focusMs)} caption="in focus sessions" />
        </FigureRow>
      )}
      <StoppedOpens title="Opens stopped" {...period.range} />
    </>
  );
}

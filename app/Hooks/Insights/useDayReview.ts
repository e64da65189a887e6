import { type PlanReview, reviewPlan } from '@Domain/Insights/dayReview';
import type { StoppedOpenCounts } from '@Domain/Insights/stoppedOpen';
import { getCoveredMs } from '@Domain/Insights/timeRange';
import type { IsoDate } from '@Domain/Time/types';
import { useFocusMinutesOnDate } from '@Hooks/Focus/useFocusHistory';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';

import { useDistractions, useStoppedOpenCounts, useUsageDay } from './useUsageHistory';

export interface DayReview extends PlanReview, StoppedOpenCounts {
  focusMinutes: number;
  /** Null when the day has no usage data. */
  distractionMs: number | null;
}

export function useDayReview(date: IsoDate): DayReview {
  const distractions = useDistractions(date);
  const hasUsageData = useUsageDay(date) !== null || distractions.length > 0;

  return {
    ...reviewPlan(useTasksOnDate(date), distractions),
    ...useStoppedOpenCounts(date),
    focusMinutes: useFocusMinutesOnDate(date),
    distractionMs: hasUsageData ? getCoveredMs(distractions) : null,
  };
}

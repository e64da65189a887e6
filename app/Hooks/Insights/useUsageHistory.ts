import { useStores } from '@Contexts/RuntimeContext';
import type { Distraction } from '@Domain/Insights/distraction';
import { countStoppedOpens, type StoppedOpenCounts } from '@Domain/Insights/stoppedOpen';
import type { AppUsage, UsageDay } from '@Domain/Insights/usageDay';
import { listDates } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useToday } from '@Hooks/useClock';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns null for a date without data. */
export function useUsageDay(date: IsoDate): UsageDay | null {
  return useStore(useStores().usage.days, ({ read }) => read(date)[0] ?? null);
}

/** Returns today's time and opens for one app, or null when they are unknown. */
export function useAppUsageToday(
  packageName: string,
): Pick<AppUsage, 'foregroundMs' | 'openCount'> | null {
  const day = useUsageDay(useToday());
  const isAccessMissing = useIsPermissionMissing('usage');
  if (day === null || isAccessMissing) {
    return null;
  }
  return (
    day.apps.find((app) => app.packageName === packageName) ?? { foregroundMs: 0, openCount: 0 }
  );
}

export function useDistractions(date: IsoDate): readonly Distraction[] {
  return useStore(useStores().usage.distractions, ({ read }) => read(date));
}

export function useStoppedOpenCounts(startDate: IsoDate, endDate = startDate): StoppedOpenCounts {
  const { read } = useStore(useStores().usage.stoppedOpens);
  return useMemo(
    () => countStoppedOpens(listDates({ startDate, endDate }).flatMap(read)),
    [read, startDate, endDate],
  );
}

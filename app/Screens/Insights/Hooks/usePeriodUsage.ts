import { useStores } from '@Contexts/RuntimeContext';
import { type PeriodUsage, summarizePeriod } from '@Domain/Insights/periodUsage';
import { getChangePercent } from '@Domain/Insights/usageChange';
import { useCurrentMinute, useToday } from '@Hooks/useClock';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { InsightsPeriod } from '../insightsPeriod';

/** Returns null for a period without data. */
export function usePeriodUsage({ range }: InsightsPeriod): PeriodUsage | null {
  const { usage } = useStores();
  const today = useToday();
  const readDays = useStore(usage.days).read;
  const readDistractions = useStore(usage.distractions).read;
  return useMemo(
    () => summarizePeriod({ readDays, readDistractions }, range, today),
    [readDays, readDistractions, range, today],
  );
}

export function useChangePercent({ range, previousRange }: InsightsPeriod): number | null {
  const { read } = useStore(useStores().usage.days);
  return getChangePercent(read, range, previousRange, {
    date: useToday(),
    minute: useCurrentMinute(),
  });
}

import { getPeriodRange, shiftPeriod } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useMemo, useState } from 'react';

import type { InsightsPeriod, InsightsUnit } from '../insightsPeriod';

interface PeriodSelection {
  period: InsightsPeriod;
  setUnit(unit: InsightsUnit): void;
  shift(periodCount: number): void;
}

export function useInsightsPeriod(): PeriodSelection {
  const today = useToday();
  const { firstWeekday } = useTimeFormatter();
  const [unit, setUnit] = useState<InsightsUnit>('day');
  // Null follows today, so the current period stays current across midnight.
  const [pastDate, setPastDate] = useState<IsoDate | null>(null);
  const date = pastDate !== null && pastDate < today ? pastDate : today;

  const period = useMemo(() => {
    const range = getPeriodRange(unit, date, firstWeekday);
    const previousRange = getPeriodRange(unit, shiftPeriod(unit, date, -1), firstWeekday);
    return { unit, range, previousRange, isCurrent: range.endDate >= today };
  }, [unit, date, firstWeekday, today]);

  return {
    period,
    setUnit,
    shift: (periodCount) => {
      const nextDate = shiftPeriod(unit, date, periodCount);
      setPastDate(getPeriodRange(unit, nextDate, firstWeekday).endDate < today ? nextDate : null);
    },
  };
}

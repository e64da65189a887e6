import { useStores } from '@Contexts/RuntimeContext';
import { getFocusMinutesByDate } from '@Domain/Focus/focusMinutes';
import type { FocusSession } from '@Domain/Focus/focusSession';
import type { DateRange, IsoDate } from '@Domain/Time/types';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns the ended sessions that started on `date`. */
export function useFocusSessionsOnDate(date: IsoDate): readonly FocusSession[] {
  return useStore(useStores().focus.history, ({ read }) => read(date));
}

export function useFocusMinutesByDate({ startDate, endDate }: DateRange): Map<IsoDate, number> {
  const { read } = useStore(useStores().focus.history);
  return useMemo(
    () => getFocusMinutesByDate(read, { startDate, endDate }),
    [read, startDate, endDate],
  );
}

import { useStores } from '@Contexts/RuntimeContext';
import { getFocusTime } from '@Domain/Focus/activeSession';
import { getFocusMinutesByDate } from '@Domain/Focus/focusMinutes';
import { getActiveSession } from '@Domain/Focus/focusPhase';
import { type FocusSession, type FocusTime, sumFocusMinutes } from '@Domain/Focus/focusSession';
import type { DateRange, IsoDate } from '@Domain/Time/types';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns the ended sessions that started on `date`. */
export function useFocusSessionsOnDate(date: IsoDate): readonly FocusSession[] {
  return useStore(useStores().focus.history, ({ read }) => read(date));
}

/** Returns a lookup by start date that includes the active session, updated each minute. */
export function useFocusTimeLookup(): (date: IsoDate) => readonly FocusTime[] {
  const { focus } = useStores();
  const { read } = useStore(focus.history);
  const activeSession = useStore(focus, getActiveSession);

  return useCallback(
    (date) => {
      const sessions = read(date);
      // The record is written before the phase changes, so both can hold the same session.
      return activeSession?.startDate === date &&
        sessions.every(({ id }) => id !== activeSession.id)
        ? [...sessions, getFocusTime(activeSession)]
        : sessions;
    },
    [read, activeSession],
  );
}

export function useFocusMinutesByDate({ startDate, endDate }: DateRange): Map<IsoDate, number> {
  const readFocusTime = useFocusTimeLookup();
  return useMemo(
    () => getFocusMinutesByDate(readFocusTime, { startDate, endDate }),
    [readFocusTime, startDate, endDate],
  );
}

export function useFocusMinutesOnDate(date: IsoDate): number {
  return sumFocusMinutes(useFocusTimeLookup()(date));
}

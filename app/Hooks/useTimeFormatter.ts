import { useStores } from '@Contexts/RuntimeContext';
import { createTimeFormatter, type TimeFormatter } from '@Utils/createTimeFormatter';
import { useMemo } from 'react';
import { useStore } from 'zustand';

/** Returns a formatter that follows the device's regional and 12- or 24-hour settings. */
export function useTimeFormatter(): TimeFormatter {
  const { clock } = useStores();
  const languageTag = useStore(clock, (state) => state.languageTag);
  const uses24HourClock = useStore(clock, (state) => state.uses24HourClock);
  const firstWeekday = useStore(clock, (state) => state.firstWeekday);

  return useMemo(
    () => createTimeFormatter({ languageTag, uses24HourClock, firstWeekday }),
    [languageTag, uses24HourClock, firstWeekday],
  );
}

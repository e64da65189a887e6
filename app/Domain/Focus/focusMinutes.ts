import { listDates } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate } from '@Domain/Time/types';

import { type FocusTime, sumFocusMinutes } from './focusSession';

/** Returns an entry for every date of `range`, in date order. */
export function getFocusMinutesByDate(
  readSessions: (date: IsoDate) => readonly FocusTime[],
  range: DateRange,
): Map<IsoDate, number> {
  return new Map(listDates(range).map((date) => [date, sumFocusMinutes(readSessions(date))]));
}

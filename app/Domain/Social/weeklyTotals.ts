import { sumBy } from '@Domain/Common/collections';
import { getFocusMinutesByDate } from '@Domain/Focus/focusMinutes';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { getIsoWeekRange, shiftPeriod } from '@Domain/Time/period';
import type { IsoDate } from '@Domain/Time/types';

import type { WeeklyTotal } from './account';

type SessionReader = (date: IsoDate) => readonly FocusSession[];

/** Returns the focus total of the ISO week that contains `date`. */
export function getWeeklyTotal(readSessions: SessionReader, date: IsoDate): WeeklyTotal {
  const range = getIsoWeekRange(date);
  const dailyMinutes = [...getFocusMinutesByDate(readSessions, range).values()];
  const minutes = sumBy(dailyMinutes, (dayMinutes) => dayMinutes);
  return { weekStart: range.startDate, minutes };
}

/** Last week is included because its final sessions may have ended while the phone was offline. */
export function listRecentTotals(readSessions: SessionReader, today: IsoDate): WeeklyTotal[] {
  return [shiftPeriod('week', today, -1), today].map((date) => getWeeklyTotal(readSessions, date));
}

/** A week without an upload counts as 0, so a new phone does not replace a total with 0. */
export function isTotalUploaded(
  total: WeeklyTotal,
  uploadedTotals: readonly WeeklyTotal[],
): boolean {
  const uploadedTotal = uploadedTotals.find(({ weekStart }) => weekStart === total.weekStart);
  return total.minutes === (uploadedTotal?.minutes ?? 0);
}

/** Replaces the week of `total`, and drops the weeks that are no longer uploaded. */
export function recordUploadedTotal(
  uploadedTotals: readonly WeeklyTotal[],
  total: WeeklyTotal,
): WeeklyTotal[] {
  const earliestWeekStart = shiftPeriod('week', total.weekStart, -1);
  const otherTotals = uploadedTotals.filter(
    ({ weekStart }) => weekStart !== total.weekStart && weekStart >= earliestWeekStart,
  );
  return [...otherTotals, total];
}

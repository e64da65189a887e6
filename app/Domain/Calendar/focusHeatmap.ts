import { sumBy } from '@Domain/Common/collections';
import type { IsoDate } from '@Domain/Time/types';

/** The focus minutes at which each level starts. They are fixed, so that years can be compared. */
export const HEAT_LEVEL_MINUTES = [0, 1, 60, 120, 180] as const;

/** Returns an index of `HEAT_LEVEL_MINUTES`. */
export function getHeatLevel(minutes: number): number {
  return HEAT_LEVEL_MINUTES.filter((levelMinutes) => minutes >= levelMinutes).length - 1;
}

interface FocusDay {
  date: IsoDate;
  minutes: number;
}

export interface FocusSummary {
  totalMinutes: number;
  focusDayCount: number;
  /** The earliest day with the most minutes; null when no day has any. */
  bestDay: FocusDay | null;
}

export function summarizeFocus(
  minutesByDate: ReadonlyMap<IsoDate, number>,
  dates: readonly IsoDate[] = [...minutesByDate.keys()],
): FocusSummary {
  const focusDays = dates
    .map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 }))
    .filter(({ minutes }) => getHeatLevel(minutes) > 0);
  const maxMinutes = Math.max(...focusDays.map(({ minutes }) => minutes));

  return {
    totalMinutes: sumBy(focusDays, ({ minutes }) => minutes),
    focusDayCount: focusDays.length,
    bestDay: focusDays.find(({ minutes }) => minutes === maxMinutes) ?? null,
  };
}

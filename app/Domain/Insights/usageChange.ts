import { clamp } from '@Domain/Common/clamp';
import { sumBy } from '@Domain/Common/collections';
import { addDays, listDates } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate, LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';

import type { UsageReader } from './periodUsage';

/** A percentage of less time than this is noise. */
const MIN_PREVIOUS_MS = 10 * MS_PER_MINUTE;
const MIN_COMPARED_SHARE = 0.5;

function getElapsedFraction(date: IsoDate, hour: number, now: LocalTime): number {
  if (date !== now.date) {
    return date < now.date ? 1 : 0;
  }
  return clamp(now.minute / MINUTES_PER_HOUR - hour, 0, 1);
}

/**
 * Returns the change in screen time in whole percent, or null if there is too little to compare.
 * Each hour of `range` is compared with the same hour of `previousRange`, and only if both have
 * data, so a part of a period is never compared with a whole one.
 */
export function getChangePercent(
  readDays: UsageReader['readDays'],
  range: DateRange,
  previousRange: DateRange,
  now: LocalTime,
): number | null {
  const hours = listDates(range).flatMap((date, dayIndex) => {
    const previousDate = addDays(previousRange.startDate, dayIndex);
    const previousDay = previousDate > previousRange.endDate ? null : readDays(previousDate)[0];
    return (readDays(date)[0]?.hourlyMs ?? []).flatMap((currentMs, hour) => {
      const fraction = getElapsedFraction(date, hour, now);
      const previousMs = previousDay?.hourlyMs[hour] ?? null;
      return currentMs === null || fraction === 0 ? [] : [{ currentMs, previousMs, fraction }];
    });
  });
  const comparedHours = hours.filter(({ previousMs }) => previousMs !== null);
  const previousTotalMs = sumBy(comparedHours, (hour) => (hour.previousMs ?? 0) * hour.fraction);
  if (
    comparedHours.length < hours.length * MIN_COMPARED_SHARE ||
    previousTotalMs < MIN_PREVIOUS_MS
  ) {
    return null;
  }
  const currentTotalMs = sumBy(comparedHours, ({ currentMs }) => currentMs);
  return Math.round((currentTotalMs / previousTotalMs - 1) * 100);
}

import { sumBy } from '@Domain/Common/collections';
import type { LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';

/** A range in milliseconds. `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type LocalTimeConverter = (epochMs: number) => LocalTime;

/** A range within one local hour. `date` and `minute` are the local time of `startMs`. */
type HourSlice = TimeRange & LocalTime;

/** Splits at each local hour, and so at local midnight, whatever the length of the day. */
export function splitByLocalHour(range: TimeRange, toLocalTime: LocalTimeConverter): HourSlice[] {
  const slices: HourSlice[] = [];
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    const { date, minute } = toLocalTime(startMs);
    const remainingMinutes = MINUTES_PER_HOUR - (minute % MINUTES_PER_HOUR);
    const hourEndMs = (Math.floor(startMs / MS_PER_MINUTE) + remainingMinutes) * MS_PER_MINUTE;
    const endMs = Math.min(hourEndMs, range.endMs);
    slices.push({ date, minute, startMs, endMs });
    startMs = endMs;
  }
  return slices;
}

/** Joins overlapping and adjacent ranges. A joined range has the other fields of its first part. */
export function mergeRanges<T extends TimeRange>(ranges: readonly T[]): T[] {
  const merged: T[] = [];
  for (const range of [...ranges].sort((first, second) => first.startMs - second.startMs)) {
    const previous = merged.at(-1);
    if (previous !== undefined && range.startMs <= previous.endMs) {
      previous.endMs = Math.max(previous.endMs, range.endMs);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}

/** Returns the length of the union of `ranges`. */
export function getCoveredMs(ranges: readonly TimeRange[]): number {
  return sumBy(mergeRanges(ranges), ({ startMs, endMs }) => endMs - startMs);
}

/** Returns the length of the time that both lists cover. */
export function getOverlapMs(first: readonly TimeRange[], second: readonly TimeRange[]): number {
  return getCoveredMs(first) + getCoveredMs(second) - getCoveredMs([...first, ...second]);
}

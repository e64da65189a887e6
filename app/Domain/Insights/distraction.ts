import { groupBy } from '@Domain/Common/collections';
import type { IsoDate } from '@Domain/Time/types';
import * as v from 'valibot';

import {
  type LocalTimeConverter,
  mergeRanges,
  splitByLocalHour,
  type TimeRange,
} from './timeRange';

export const distractionSchema = v.object({
  packageName: v.string(),
  startMs: v.number(),
  endMs: v.number(),
  /** The local minute of `startMs` at import time, which a later time-zone change leaves alone. */
  minute: v.number(),
});

/** Time in a restricted app or on a short-form surface, within one local date. */
export type Distraction = v.InferOutput<typeof distractionSchema>;

export type AppInterval = TimeRange & { packageName: string };

export function buildDistractions(
  intervals: readonly AppInterval[],
  toLocalTime: LocalTimeConverter,
): Map<IsoDate, Distraction[]> {
  const slices = intervals.flatMap((interval) =>
    splitByLocalHour(interval, toLocalTime).map(({ date, ...slice }) => ({
      date,
      distraction: { ...slice, packageName: interval.packageName },
    })),
  );
  return new Map(
    [...groupBy(slices, ({ date }) => date)].map(([date, daySlices]) => [
      date,
      daySlices.map(({ distraction }) => distraction),
    ]),
  );
}

/** Returns the union for each package, so adding the same time again changes nothing. */
export function mergeDistractions(distractions: readonly Distraction[]): Distraction[] {
  return [...groupBy(distractions, ({ packageName }) => packageName).values()].flatMap(mergeRanges);
}

import { groupBy, sumBy } from '@Domain/Common/collections';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';
import * as v from 'valibot';

import type { UsageInterval } from './deviceActivity';
import { type LocalTimeConverter, splitByLocalHour, type TimeRange } from './timeRange';

export const HOURS_PER_DAY = MINUTES_PER_DAY / MINUTES_PER_HOUR;

const amountSchema = v.pipe(v.number(), v.minValue(0));

const appUsageSchema = v.object({
  packageName: v.string(),
  /** The label at import time, which outlives an uninstall. Null if the app had no launcher entry. */
  label: v.nullable(v.string()),
  foregroundMs: amountSchema,
  openCount: amountSchema,
});

export type AppUsage = v.InferOutput<typeof appUsageSchema>;

export const usageDaySchema = v.object({
  apps: v.array(appUsageSchema),
  /** Screen time by local hour. Null for an hour that no import has covered. */
  hourlyMs: v.pipe(v.array(v.nullable(amountSchema)), v.length(HOURS_PER_DAY)),
});

export type UsageDay = v.InferOutput<typeof usageDaySchema>;

export function getHour(minute: number): number {
  return Math.floor(minute / MINUTES_PER_HOUR);
}

export function getScreenTimeMs(day: UsageDay): number {
  return sumBy(day.hourlyMs, (durationMs) => durationMs ?? 0);
}

/** One hour may be missing, because a DST change skips it. */
export function isCompleteDay(day: UsageDay): boolean {
  return day.hourlyMs.filter((durationMs) => durationMs === null).length <= 1;
}

/** Returns one row for each package, with the last label that is not null. */
export function sumAppUsage(rows: readonly AppUsage[]): AppUsage[] {
  const totals = new Map<string, AppUsage>();
  for (const row of rows) {
    const total = totals.get(row.packageName);
    if (total === undefined) {
      totals.set(row.packageName, { ...row });
    } else {
      total.label = row.label ?? total.label;
      total.foregroundMs += row.foregroundMs;
      total.openCount += row.openCount;
    }
  }
  return [...totals.values()];
}

export function addUsageDays(first: UsageDay, second: UsageDay): UsageDay {
  return {
    apps: sumAppUsage([...first.apps, ...second.apps]),
    hourlyMs: first.hourlyMs.map((firstMs, hour) => {
      const secondMs = second.hourlyMs[hour] ?? null;
      return secondMs === null ? firstMs : (firstMs ?? 0) + secondMs;
    }),
  };
}

export interface UsageBatch {
  /** The range for which Android had events. Time in it without an interval counts as zero. */
  coveredRange: TimeRange;
  intervals: readonly UsageInterval[];
  getLabel(packageName: string): string | null;
}

/** Returns the usage of `batch` for each local date that it covers. */
export function buildUsageDays(
  { coveredRange, intervals, getLabel }: UsageBatch,
  toLocalTime: LocalTimeConverter,
): Map<IsoDate, UsageDay> {
  const slices = intervals.flatMap(({ packageName, countsAsOpen, ...range }) =>
    splitByLocalHour(range, toLocalTime).map(({ date, minute, startMs, endMs }, index) => ({
      date,
      minute,
      row: {
        packageName,
        label: getLabel(packageName),
        foregroundMs: endMs - startMs,
        openCount: countsAsOpen && index === 0 ? 1 : 0,
      },
    })),
  );
  const slicesByDate = groupBy(slices, ({ date }) => date);
  const coveredHours = splitByLocalHour(coveredRange, toLocalTime);

  const days = new Map<IsoDate, UsageDay>();
  for (const [date, hours] of groupBy(coveredHours, (hour) => hour.date)) {
    const daySlices = slicesByDate.get(date) ?? [];
    const hourlyMs = new Array<number | null>(HOURS_PER_DAY).fill(null);
    for (const { minute } of hours) {
      hourlyMs[getHour(minute)] = 0;
    }
    for (const { minute, row } of daySlices) {
      hourlyMs[getHour(minute)] = (hourlyMs[getHour(minute)] ?? 0) + row.foregroundMs;
    }
    days.set(date, { apps: sumAppUsage(daySlices.map(({ row }) => row)), hourlyMs });
  }
  return days;
}

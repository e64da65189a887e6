import { groupBy, sumBy } from '@Domain/Common/collections';
import { listDates } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate } from '@Domain/Time/types';

import type { Distraction } from './distraction';
import { getCoveredMs } from './timeRange';
import {
  type AppUsage,
  getScreenTimeMs,
  isCompleteDay,
  sumAppUsage,
  type UsageDay,
} from './usageDay';

export interface UsageReader {
  /** Returns one item, or none for a date without data. */
  readDays(date: IsoDate): readonly UsageDay[];
  readDistractions(date: IsoDate): readonly Distraction[];
}

export interface RankedApp extends AppUsage {
  distractionMs: number;
}

export interface PeriodUsage {
  /** One entry for each date of the period. */
  days: { date: IsoDate; usage: UsageDay | null }[];
  screenTimeMs: number;
  /** Over the complete days, or over the partial ones if no day is complete. */
  dailyAverageMs: number;
  completeDayCount: number;
  distractionMs: number;
  /** In descending order of foreground time. */
  apps: RankedApp[];
}

function rankApps(days: readonly UsageDay[], distractions: readonly Distraction[]): RankedApp[] {
  const distractionsByPackage = groupBy(distractions, ({ packageName }) => packageName);
  return sumAppUsage(days.flatMap(({ apps }) => apps))
    .map((app) => {
      const distractionMs = getCoveredMs(distractionsByPackage.get(app.packageName) ?? []);
      return { ...app, distractionMs: Math.min(distractionMs, app.foregroundMs) };
    })
    .sort((first, second) => second.foregroundMs - first.foregroundMs);
}

/** `today` is still in progress, so it never counts as complete. Returns null without any data. */
export function summarizePeriod(
  reader: UsageReader,
  range: DateRange,
  today: IsoDate,
): PeriodUsage | null {
  const days = listDates(range).map((date) => ({
    date,
    usage: date > today ? null : (reader.readDays(date)[0] ?? null),
  }));
  const recordedDays = days.flatMap(({ date, usage }) =>
    usage === null ? [] : [{ ...usage, date, distractions: reader.readDistractions(date) }],
  );
  if (recordedDays.length === 0) {
    return null;
  }
  const completeDays = recordedDays.filter((day) => day.date < today && isCompleteDay(day));
  const averagedDays = completeDays.length > 0 ? completeDays : recordedDays;

  return {
    days,
    screenTimeMs: sumBy(recordedDays, getScreenTimeMs),
    dailyAverageMs: sumBy(averagedDays, getScreenTimeMs) / averagedDays.length,
    completeDayCount: completeDays.length,
    // Short-form time comes from the journal, and can fall in an hour that has no usage data.
    distractionMs: sumBy(recordedDays, (day) =>
      Math.min(getCoveredMs(day.distractions), getScreenTimeMs(day)),
    ),
    apps: rankApps(
      recordedDays,
      recordedDays.flatMap(({ distractions }) => distractions),
    ),
  };
}

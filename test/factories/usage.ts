import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { LocalDateTime } from '@dev/Fakes/FakeDeviceClock';
import { getPackageName } from '@dev/Fakes/placeholderApps';
import type { UsageDay } from '@Domain/Insights/usageDay';
import { MS_PER_MINUTE } from '@Domain/Time/units';

export type Visit = [label: string, start: LocalDateTime, durationMinutes: number];

export const minutes = (minuteCount: number) => minuteCount * MS_PER_MINUTE;

export function buildInterval(clock: FakeDevice['clock'], [label, start, minuteCount]: Visit) {
  const startMs = clock.parseTime(start);
  const endMs = startMs + minutes(minuteCount);
  return { packageName: getPackageName(label), startMs, endMs, countsAsOpen: true };
}

/** Returns an `arrangeDevice` function for a phone with usage events from `historyStart` on. */
export function arrangeVisits(visits: Visit[], historyStart: LocalDateTime = '2027-01-04T00:00') {
  return ({ clock, usageStats }: FakeDevice) => {
    usageStats.addIntervals(visits.map((visit) => buildInterval(clock, visit)));
    usageStats.setHistoryStart(clock.parseTime(historyStart));
  };
}

/** Hours from `coveredHourCount` on have no data. */
export function buildUsageDay(
  minutesByHour: Record<number, number>,
  coveredHourCount = 24,
): UsageDay {
  return {
    apps: [],
    hourlyMs: Array.from({ length: 24 }, (_, hour) =>
      hour < coveredHourCount ? minutes(minutesByHour[hour] ?? 0) : null,
    ),
  };
}

import { createRandom, type Random } from '@dev/createRandom';
import { getPackageName } from '@dev/Fakes/placeholderApps';
import type { UsageInterval } from '@Domain/Insights/deviceActivity';
import { addDays, getWeekday } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import type { DeviceClock } from '@Services/Clock/DeviceClock';

export const SAMPLE_USAGE_DAY_COUNT = 60;

const SEED = 12;
const FIRST_VISIT_MINUTE = 7 * MINUTES_PER_HOUR;
const LAST_VISIT_MINUTE = 23 * MINUTES_PER_HOUR;
const WEEKEND_DAYS = [0, 6];

/** An app label and a duration in minutes. */
type Visit = readonly [label: string, durationMinutes: number];

/** The longest visit to each app. An app that is listed twice is opened twice as often. */
const LONGEST_VISITS: readonly Visit[] = [
  ['Chat', 9],
  ['Chat', 6],
  ['Chat', 4],
  ['Video', 24],
  ['Feed', 10],
  ['Feed', 6],
  ['Clips', 9],
  ['Books', 20],
  ['News', 8],
  ['Messages', 4],
  ['Mail', 6],
  ['Maps', 9],
  ['Phone', 8],
  ['Music', 3],
];

/** Totals: Video 45, Chat 37, Feed 30, Books 12. */
const VISITS_TODAY: readonly Visit[] = [
  ['Chat', 11],
  ['Feed', 18],
  ['Video', 27],
  ['Messages', 4],
  ['Maps', 6],
  ['Books', 12],
  ['Chat', 17],
  ['Video', 18],
  ['Feed', 12],
  ['Chat', 9],
];
const GAP_TODAY_MINUTES = 4;

function createInterval([label, durationMinutes]: Visit, startMs: number): UsageInterval {
  const endMs = startMs + durationMinutes * MS_PER_MINUTE;
  return { packageName: getPackageName(label), startMs, endMs, countsAsOpen: true };
}

/** Gaps are shorter at weekends and further in the past, so screen time falls over the period. */
function createPastDay(clock: DeviceClock, random: Random, daysAgo: number): UsageInterval[] {
  const date = addDays(clock.toLocalTime(clock.getInstant().epochMs).date, -daysAgo);
  const longestGapMinutes = (WEEKEND_DAYS.includes(getWeekday(date)) ? 34 : 46) - daysAgo / 4;
  const intervals: UsageInterval[] = [];
  let minute = FIRST_VISIT_MINUTE + random.nextInteger(0, 40);
  while (minute < LAST_VISIT_MINUTE) {
    const [label, longestMinutes] = random.pickItem(LONGEST_VISITS);
    const durationMinutes = random.nextInteger(1, longestMinutes);
    intervals.push(createInterval([label, durationMinutes], clock.toEpochMs(date, minute)));
    minute += durationMinutes + random.nextInteger(2, Math.round(longestGapMinutes));
  }
  return intervals;
}

/** The visits end at the current time of day. Those that would start before `date` are left out. */
function createVisitsUntilNow(
  clock: DeviceClock,
  date: IsoDate,
  visits: readonly Visit[],
): UsageInterval[] {
  const intervals: UsageInterval[] = [];
  let { minute } = clock.toLocalTime(clock.getInstant().epochMs);
  for (const visit of [...visits].reverse()) {
    minute -= visit[1] + GAP_TODAY_MINUTES;
    if (minute >= 0) {
      intervals.unshift(createInterval(visit, clock.toEpochMs(date, minute)));
    }
  }
  return intervals;
}

export function createSampleUsage(clock: DeviceClock): UsageInterval[] {
  const random = createRandom(SEED);
  const { date: today, minute } = clock.toLocalTime(clock.getInstant().epochMs);
  const yesterday = addDays(today, -1);
  const earlierDays = Array.from({ length: SAMPLE_USAGE_DAY_COUNT - 1 }, (_, index) =>
    createPastDay(clock, random, SAMPLE_USAGE_DAY_COUNT - index),
  );
  // Insights compares today with the same hours of yesterday, so the two days start alike.
  return [
    ...earlierDays.flat(),
    ...createVisitsUntilNow(clock, yesterday, [['Video', 20], ...VISITS_TODAY]),
    ...createPastDay(clock, random, 1).filter(
      ({ startMs }) => startMs >= clock.toEpochMs(yesterday, minute),
    ),
    ...createVisitsUntilNow(clock, today, VISITS_TODAY),
  ];
}

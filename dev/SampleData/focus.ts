import { createRandom, type Random } from '@dev/createRandom';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { addDays, getWeekday, listDates } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';

import { SAMPLE_PROFILE_ID } from './blocker';
import type { SampleDataContext } from './sampleDataContext';

const SEED = 25;
const HISTORY_DAY_COUNT = 365;
const START_HOURS = [9, 11, 14, 16];
const SESSION_MINUTES = [25, 25, 45, 50, 60];

function createCompletedSession(startedAt: number, plannedMinutes: number): FocusSession {
  const endedAt = startedAt + plannedMinutes * MS_PER_MINUTE;
  return {
    id: `sample-session-${startedAt}`,
    plannedMinutes,
    startedAt,
    endedAt,
    pausedMs: 0,
    state: 'completed',
    blockProfileId: SAMPLE_PROFILE_ID,
    taskId: null,
    intervals: [{ startMs: startedAt, endMs: endedAt }],
  };
}

function pickStartHours(date: IsoDate, random: Random): number[] {
  const isWeekend = [0, 6].includes(getWeekday(date));
  return START_HOURS.filter(() => random.nextFloat() < (isWeekend ? 0.15 : 0.6));
}

export function loadFocusSampleData({ stores, device }: SampleDataContext): void {
  const today = stores.clock.getState().date;
  const random = createRandom(SEED);

  for (const date of listDates({ startDate: addDays(today, -HISTORY_DAY_COUNT), endDate: today })) {
    const startHours = date === today ? START_HOURS : pickStartHours(date, random);
    const sessions = startHours
      .map((hour) => device.clock.toEpochMs(date, hour * MINUTES_PER_HOUR))
      .map((startedAt) => createCompletedSession(startedAt, random.pickItem(SESSION_MINUTES)))
      .filter(({ endedAt }) => endedAt <= device.clock.getEpochMs());
    stores.focus.history.save(date, sessions);
  }
  stores.focusPrefs.save({ ...stores.focusPrefs.getState(), blockProfileId: SAMPLE_PROFILE_ID });
}

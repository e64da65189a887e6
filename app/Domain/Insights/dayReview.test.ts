import { FakeDeviceClock } from '@dev/Fakes/FakeDeviceClock';
import { buildTask } from '@test/factories/task';
import { buildInterval, minutes } from '@test/factories/usage';

import { locateIntervals, reviewPlan } from './dayReview';

const buildFocusTask = (overrides) => buildTask({ category: 'FOCUS', ...overrides });

/** 10:50-11:20 on the wall clock. The default task is 11:00-12:00. */
const DISTRACTION = { packageName: 'video', minute: 650, startMs: 0, endMs: minutes(30) };

describe('reviewPlan', () => {
  it('counts a carried task as undone, and leaves out a skipped one', () => {
    const tasks = [
      buildTask({ status: 'done' }),
      buildTask({ status: 'skipped' }),
      buildTask({ status: 'skipped', carriedToDate: '2027-01-13' }),
    ];

    expect(reviewPlan(tasks, [])).toMatchObject({ doneTaskCount: 1, taskCount: 2 });
  });

  it('counts the time of overlapping FOCUS tasks once', () => {
    const tasks = [buildFocusTask({}), buildFocusTask({ startMinute: 670 })];

    expect(reviewPlan(tasks, [DISTRACTION])).toMatchObject({
      plannedFocusMs: minutes(70),
      distractionInFocusTasksMs: minutes(20),
    });
  });

  it('ignores distraction during other categories', () => {
    expect(reviewPlan([buildTask()], [DISTRACTION]).distractionInFocusTasksMs).toBe(0);
  });
});

describe('locateIntervals', () => {
  const clock = new FakeDeviceClock();

  it('returns only the part after midnight of an interval from the day before', () => {
    const interval = buildInterval(clock, ['Video', '2027-01-11T23:50', 30]);

    expect(locateIntervals([interval], '2027-01-12', clock.toLocalTime)).toEqual([
      { startMs: 0, endMs: minutes(20) },
    ]);
  });

  it('uses wall-clock positions on a 23-hour day', () => {
    const interval = buildInterval(clock, ['Video', '2027-03-28T09:00', 30]);

    expect(locateIntervals([interval], '2027-03-28', clock.toLocalTime)).toEqual([
      { startMs: minutes(540), endMs: minutes(570) },
    ]);
  });
});

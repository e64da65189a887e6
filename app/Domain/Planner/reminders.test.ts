import { buildPlan, buildSeries } from '@test/factories/plan';
import { buildTask } from '@test/factories/task';

import { listTasksToRemind } from './reminders';

const NOW = { date: '2027-01-12', minute: 600 };

describe('listTasksToRemind', () => {
  it('returns the nearest 50 instances of a series without an end', () => {
    const plan = buildPlan([], [buildSeries({ repeatWeekdays: [1], reminderOffsetMinutes: 10 })]);

    const dates = listTasksToRemind(plan, NOW).map((task) => task.date);

    expect([dates.length, dates[0], dates[49]]).toEqual([50, '2027-01-18', '2027-12-27']);
  });

  it('finds a task that is years ahead', () => {
    const plan = buildPlan([buildTask({ date: '2040-06-01', reminderOffsetMinutes: 0 })]);

    expect(listTasksToRemind(plan, NOW)).toMatchObject([{ date: '2040-06-01' }]);
  });

  it('puts a later task first when its reminder is earlier', () => {
    const todaysTasks = Array.from({ length: 50 }, (_, index) =>
      buildTask({ title: `Task ${index}`, startMinute: 700 + index, reminderOffsetMinutes: 0 }),
    );
    const laterTask = buildTask({ date: '2027-01-13', reminderOffsetMinutes: 1440 });

    const [firstTask] = listTasksToRemind(buildPlan([...todaysTasks, laterTask]), NOW);

    expect(firstTask.date).toBe('2027-01-13');
  });

  it.each(['done', 'skipped'])('omits a %s task', (status) => {
    const plan = buildPlan([buildTask({ status, reminderOffsetMinutes: 10 })]);

    expect(listTasksToRemind(plan, NOW)).toEqual([]);
  });
});

import { buildPlan } from '@test/factories/plan';
import { buildTask } from '@test/factories/task';

import { findNextTask } from './nextTask';
import { listTasksOnDate } from './plan';

const PLAN = buildPlan([
  buildTask({ title: 'Morning', startMinute: 540 }),
  buildTask({ title: 'Finished', startMinute: 600, status: 'done' }),
  buildTask({ title: 'Noon', startMinute: 720 }),
  buildTask({ title: 'Tomorrow', date: '2027-01-13' }),
]);

describe('findNextTask', () => {
  it.each([
    ['the task in progress', '2027-01-12', 599, 'Morning'],
    ['the next planned task today', '2027-01-12', 600, 'Noon'],
    ["tomorrow's first task", '2027-01-12', 780, 'Tomorrow'],
    ['no task after tomorrow', '2027-01-10', 0, undefined],
  ])('returns %s', (_, date, minute, expectedTitle) => {
    const task = findNextTask((day) => listTasksOnDate(PLAN, day), { date, minute });

    expect(task?.title).toBe(expectedTitle);
  });
});

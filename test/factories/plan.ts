import { EMPTY_DATE_INDEX } from '@Domain/Planner/dateIndex';
import { listTasksOnDate, type Plan } from '@Domain/Planner/plan';
import { createTaskWrite, previewChange } from '@Domain/Planner/planChange';
import { createSeries, type Series } from '@Domain/Planner/series';
import type { Task, TaskInput } from '@Domain/Planner/task';
import { addDays, listDates } from '@Domain/Time/isoDate';
import fc from 'fast-check';

import { buildTask, buildTaskInput } from './task';

/** Defaults to Mondays and Wednesdays from Monday 2027-01-11. */
export function buildSeries(overrides: Partial<TaskInput> = {}): Series {
  const input = buildTaskInput({ date: '2027-01-11', repeatWeekdays: [1, 3], ...overrides });
  return createSeries(input, input.title, 0);
}

export function buildPlan(tasks: Task[], seriesList: Series[] = []): Plan {
  const emptyPlan = { seriesList, dateIndex: EMPTY_DATE_INDEX, readEntries: () => [] };
  return previewChange(emptyPlan, { writes: tasks.map(createTaskWrite) });
}

export function listPlanTasks(plan: Plan, startDate: string, endDate: string): Task[] {
  return listDates({ startDate, endDate }).flatMap((date) => listTasksOnDate(plan, date));
}

const timeSpanArbitrary = fc.integer({ min: 0, max: 1435 }).chain((startMinute) =>
  fc.record({
    startMinute: fc.constant(startMinute),
    durationMinutes: fc.integer({ min: 5, max: 1440 - startMinute }),
  }),
);

export const januaryDateArbitrary = fc.nat(30).map((dayIndex) => addDays('2027-01-01', dayIndex));

/** Tasks in January 2027 with distinct titles. */
export const tasksArbitrary = fc
  .array(
    fc.record({
      date: januaryDateArbitrary,
      span: timeSpanArbitrary,
      status: fc.constantFrom('planned', 'planned', 'done', 'skipped'),
    }),
    { maxLength: 25, size: 'max' },
  )
  .map((records) =>
    records.map(({ span, ...fields }, index) =>
      buildTask({ ...fields, ...span, title: `Task ${index}` }),
    ),
  );

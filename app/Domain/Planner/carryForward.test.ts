import { listDates } from '@Domain/Time/isoDate';
import {
  buildPlan,
  buildSeries,
  januaryDateArbitrary,
  listPlanTasks,
  tasksArbitrary,
} from '@test/factories/plan';
import { buildTask } from '@test/factories/task';
import fc from 'fast-check';

import {
  carryForwardTasks,
  listLeftOverTasks,
  moveTasksToDate,
  setTaskStatus,
} from './carryForward';
import { listTasksOnDate } from './plan';
import { previewChange } from './planChange';
import { deleteTask, updateTask } from './taskChanges';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

const scanStoredDates = () => listDates({ startDate: '2027-01-01', endDate: '2027-01-31' });

const carryPlan = (plan, today) => carryForwardTasks(plan, { today, nowMs: 1, scanStoredDates });

const rollOver = (plan, today) => previewChange(plan, carryPlan(plan, today) ?? { writes: [] });

const patchFirstTask = (plan, date, patch) =>
  previewChange(plan, updateTask(listTasksOnDate(plan, date)[0], patch, 2));

const summarizePlan = (plan) =>
  listPlanTasks(plan, MONDAY, WEDNESDAY).map((task) => `${task.date} ${task.status}`);

const CARRIED_PLAN = rollOver(buildPlan([buildTask({ date: MONDAY })]), TUESDAY);

describe('carryForwardTasks', () => {
  it('copies an unfinished task to today and skips the original', () => {
    expect(listPlanTasks(CARRIED_PLAN, MONDAY, TUESDAY)).toMatchObject([
      { date: MONDAY, status: 'skipped', carriedToDate: TUESDAY },
      { date: TUESDAY, status: 'planned', carriedFromDate: MONDAY, startMinute: 660 },
    ]);
  });

  it.each(['done', 'skipped'])('does not carry a %s task', (status) => {
    const plan = rollOver(buildPlan([buildTask({ date: MONDAY, status })]), TUESDAY);

    expect(listTasksOnDate(plan, TUESDAY)).toEqual([]);
  });

  it('does not carry an edited series instance', () => {
    const plan = patchFirstTask(buildPlan([], [buildSeries()]), MONDAY, { title: 'Edited' });

    expect(listTasksOnDate(rollOver(plan, TUESDAY), TUESDAY)).toEqual([]);
  });

  it('drops the block profile from the copy', () => {
    const task = buildTask({ date: MONDAY, category: 'FOCUS', blockProfileId: 'default' });

    const [copy] = listTasksOnDate(rollOver(buildPlan([task]), TUESDAY), TUESDAY);

    expect(copy.blockProfileId).toBeNull();
  });

  it.each([
    ['keeps its start when a task ends there', { startMinute: 615, durationMinutes: 60 }, 675],
    ['takes the next whole hour that fits', { startMinute: 700, durationMinutes: 50 }, 780],
    ['keeps its start when no hour fits', { startMinute: 700, durationMinutes: 700 }, 675],
    ['ignores a skipped task', { startMinute: 675, status: 'skipped' }, 675],
  ])('%s', (_, otherTask, expectedStartMinute) => {
    const tasks = [
      buildTask({ date: MONDAY, startMinute: 675 }),
      buildTask({ title: 'Other', ...otherTask }),
    ];

    const plan = rollOver(buildPlan(tasks), TUESDAY);

    const copy = listTasksOnDate(plan, TUESDAY).find((task) => task.carriedFromDate === MONDAY);
    expect(copy.startMinute).toBe(expectedStartMinute);
  });

  it('gives two copies with the same start different times', () => {
    const tasks = [buildTask({ date: MONDAY }), buildTask({ date: MONDAY, title: 'Other' })];

    const copies = listTasksOnDate(rollOver(buildPlan(tasks), TUESDAY), TUESDAY);

    expect(copies.map((task) => task.startMinute)).toEqual([660, 720]);
  });

  it('does not carry a copy again', () => {
    expect(listTasksOnDate(rollOver(CARRIED_PLAN, WEDNESDAY), WEDNESDAY)).toEqual([]);
  });

  it('does not carry an original again after the user has planned it again', () => {
    const plan = patchFirstTask(CARRIED_PLAN, MONDAY, { status: 'planned' });

    expect(listTasksOnDate(rollOver(plan, WEDNESDAY), WEDNESDAY)).toEqual([]);
  });
});

describe('when the clock goes back', () => {
  it('removes an unedited copy and plans its original again', () => {
    expect(summarizePlan(rollOver(CARRIED_PLAN, MONDAY))).toEqual(['2027-01-11 planned']);
  });

  it('keeps an edited copy', () => {
    const plan = patchFirstTask(CARRIED_PLAN, TUESDAY, { notes: 'Edited' });

    expect(summarizePlan(rollOver(plan, MONDAY))).toEqual([
      '2027-01-11 skipped',
      '2027-01-12 planned',
    ]);
  });

  it('keeps a copy whose original was deleted', () => {
    const plan = previewChange(CARRIED_PLAN, deleteTask(listTasksOnDate(CARRIED_PLAN, MONDAY)[0]));

    expect(summarizePlan(rollOver(plan, MONDAY))).toEqual(['2027-01-12 planned']);
  });
});

describe('completing a carried original', () => {
  const completeOriginal = (plan) =>
    previewChange(plan, setTaskStatus(plan, listTasksOnDate(plan, MONDAY)[0], 'done', 3));

  it('removes its unedited copy', () => {
    expect(summarizePlan(completeOriginal(CARRIED_PLAN))).toEqual(['2027-01-11 done']);
  });

  it('keeps its edited copy', () => {
    const plan = patchFirstTask(CARRIED_PLAN, TUESDAY, { notes: 'Edited' });

    expect(summarizePlan(completeOriginal(plan))).toEqual([
      '2027-01-11 done',
      '2027-01-12 planned',
    ]);
  });
});

describe('left-over tasks', () => {
  const plan = rollOver(CARRIED_PLAN, WEDNESDAY);

  it('include a copy that stayed unfinished', () => {
    expect(listLeftOverTasks(plan, WEDNESDAY)).toMatchObject([{ date: TUESDAY }]);
  });

  it('include a task that was put on a past date after the rollover', () => {
    const movedPlan = patchFirstTask(CARRIED_PLAN, TUESDAY, { date: '2026-12-01' });

    expect(listLeftOverTasks(movedPlan, TUESDAY)).toMatchObject([{ date: '2026-12-01' }]);
  });

  it('are moved to today without a duplicate', () => {
    const change = moveTasksToDate(plan, listLeftOverTasks(plan, WEDNESDAY), WEDNESDAY, 2);

    expect(summarizePlan(previewChange(plan, change))).toEqual([
      '2027-01-11 skipped',
      '2027-01-13 planned',
    ]);
  });
});

describe('for any tasks and any sequence of dates', () => {
  const datesArbitrary = fc.array(januaryDateArbitrary, { minLength: 1, maxLength: 5 });
  const listPlanned = (tasks) => tasks.filter((task) => task.status === 'planned');
  const listTitles = (tasks) => tasks.map((task) => task.title).sort();

  it('is idempotent', () => {
    fc.assert(
      fc.property(tasksArbitrary, datesArbitrary, (tasks, dates) => {
        const plan = dates.reduce(rollOver, buildPlan(tasks));

        expect(carryPlan(plan, dates.at(-1))).toBeNull();
      }),
    );
  });

  it('shows each unfinished task exactly once, as upcoming or as left over', () => {
    fc.assert(
      fc.property(tasksArbitrary, datesArbitrary, (tasks, dates) => {
        const today = dates.at(-1);

        const plan = dates.reduce(rollOver, buildPlan(tasks));

        const upcomingTasks = listPlanned(listPlanTasks(plan, today, '2027-01-31'));
        expect(listTitles([...listLeftOverTasks(plan, today), ...upcomingTasks])).toEqual(
          listTitles(listPlanned(tasks)),
        );
      }),
    );
  });
});

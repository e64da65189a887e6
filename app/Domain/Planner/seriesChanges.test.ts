import { addDays } from '@Domain/Time/isoDate';
import { buildPlan, buildSeries, januaryDateArbitrary, listPlanTasks } from '@test/factories/plan';
import { buildTask, buildTaskInput } from '@test/factories/task';
import fc from 'fast-check';

import { listTasksOnDate } from './plan';
import { invertChange, isChangeIntact, previewChange } from './planChange';
import { deleteTaskInScope, editTask, listEditScopes } from './seriesChanges';
import { addTask, updateTask } from './taskChanges';

const CONTEXT = { nowMs: 1, newId: 'new' };
const SERIES_PLAN = buildPlan([], [buildSeries({ title: 'Gym' })]);

const getInstance = (plan, date) => listTasksOnDate(plan, date)[0];

function editInstance(plan, date, patch, scope) {
  const task = getInstance(plan, date);
  return previewChange(plan, editTask(plan, task, { ...task, ...patch }, scope, CONTEXT));
}

const remove = (plan, date, scope) =>
  previewChange(plan, deleteTaskInScope(plan, getInstance(plan, date), scope));

const setStatus = (plan, date, status) =>
  previewChange(plan, updateTask(getInstance(plan, date), { status }, 1));

/** The day of the month and the title of each task from Monday 11 to Sunday 24 January. */
const summarizePlan = (plan) =>
  listPlanTasks(plan, '2027-01-11', '2027-01-24').map(
    (task) => `${task.date.slice(8)} ${task.title}`,
  );

describe('a new series', () => {
  it('has an instance today when a Tuesday repeat is created on a Tuesday', () => {
    const plan = buildPlan([]);

    const change = addTask(plan, buildTaskInput({ title: 'Gym', repeatWeekdays: [2] }), CONTEXT);

    expect(summarizePlan(previewChange(plan, change))).toEqual(['12 Gym', '19 Gym']);
  });

  it('uses 0 for Sunday', () => {
    const plan = buildPlan([], [buildSeries({ title: 'Gym', repeatWeekdays: [0] })]);

    expect(summarizePlan(plan)).toEqual(['17 Gym', '24 Gym']);
  });

  it('has no horizon', () => {
    expect(getInstance(SERIES_PLAN, '2077-01-11').title).toBe('Gym');
  });

  it('keeps the status of the task from which it is made', () => {
    const plan = buildPlan([buildTask({ status: 'done' })]);

    const tasks = listPlanTasks(
      editInstance(plan, '2027-01-12', { repeatWeekdays: [2] }, 'single'),
      '2027-01-12',
      '2027-01-19',
    );

    expect(tasks.map((task) => task.status)).toEqual(['done', 'planned']);
  });
});

describe('a change to one instance', () => {
  it('edits only that instance', () => {
    const plan = editInstance(SERIES_PLAN, '2027-01-13', { title: 'Swim' }, 'single');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Swim', '18 Gym', '20 Gym']);
  });

  it('deletes only that instance', () => {
    const plan = remove(SERIES_PLAN, '2027-01-13', 'single');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '18 Gym', '20 Gym']);
  });

  it('moves it to a date that has an instance of its own', () => {
    const plan = editInstance(SERIES_PLAN, '2027-01-13', { date: '2027-01-18' }, 'single');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '18 Gym', '18 Gym', '20 Gym']);
  });

  it('moves it back to its own date without a duplicate', () => {
    const movedPlan = editInstance(SERIES_PLAN, '2027-01-13', { date: '2027-01-14' }, 'single');

    const plan = editInstance(movedPlan, '2027-01-14', { date: '2027-01-13' }, 'single');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Gym', '18 Gym', '20 Gym']);
  });
});

describe('a change to all future instances', () => {
  it('includes the selected instance', () => {
    const plan = editInstance(SERIES_PLAN, '2027-01-13', { title: 'Swim' }, 'future');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Swim', '18 Swim', '20 Swim']);
  });

  it('changes the repeat days', () => {
    const plan = editInstance(SERIES_PLAN, '2027-01-13', { repeatWeekdays: [5] }, 'future');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '15 Gym', '22 Gym']);
  });

  it('ends the series with the selected instance when no repeat day is left', () => {
    const plan = editInstance(SERIES_PLAN, '2027-01-13', { repeatWeekdays: [] }, 'future');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Gym']);
  });

  it('replaces an earlier edit of later instances', () => {
    const splitPlan = editInstance(SERIES_PLAN, '2027-01-20', { title: 'Run' }, 'future');

    const plan = editInstance(splitPlan, '2027-01-13', { title: 'Swim' }, 'future');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Swim', '18 Swim', '20 Swim']);
  });

  it('does not restore a deleted instance', () => {
    const plan = editInstance(
      remove(SERIES_PLAN, '2027-01-18', 'single'),
      '2027-01-13',
      {},
      'future',
    );

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Gym', '20 Gym']);
  });

  it('does not extend a series that was ended', () => {
    const plan = editInstance(
      remove(SERIES_PLAN, '2027-01-20', 'future'),
      '2027-01-13',
      {},
      'future',
    );

    expect(summarizePlan(plan)).toEqual(['11 Gym', '13 Gym', '18 Gym']);
  });

  it('does not restore a deleted series from an instance that was moved before its start', () => {
    const movedPlan = editInstance(SERIES_PLAN, '2027-01-18', { date: '2027-01-10' }, 'single');
    const deletedPlan = remove(movedPlan, '2027-01-11', 'future');

    const plan = editInstance(deletedPlan, '2027-01-10', { title: 'Swim' }, 'future');

    expect(listPlanTasks(plan, '2027-01-10', '2027-01-24')).toMatchObject([{ title: 'Swim' }]);
  });

  it('keeps an instance that was moved back to its own date after the end of its series', () => {
    const movedPlan = editInstance(SERIES_PLAN, '2027-01-18', { date: '2027-01-12' }, 'single');
    const endedPlan = remove(movedPlan, '2027-01-13', 'future');
    const returnedPlan = editInstance(endedPlan, '2027-01-12', { date: '2027-01-18' }, 'single');

    const plan = editInstance(returnedPlan, '2027-01-18', { title: 'Swim' }, 'future');

    expect(summarizePlan(plan)).toEqual(['11 Gym', '18 Swim']);
  });

  it('keeps the status of a skipped instance', () => {
    const skippedPlan = setStatus(SERIES_PLAN, '2027-01-18', 'skipped');

    const plan = editInstance(skippedPlan, '2027-01-13', { title: 'Swim' }, 'future');

    expect(getInstance(plan, '2027-01-18')).toMatchObject({ title: 'Swim', status: 'skipped' });
  });

  it('deletes edited instances too', () => {
    const editedPlan = editInstance(SERIES_PLAN, '2027-01-20', { title: 'Swim' }, 'single');

    expect(summarizePlan(remove(editedPlan, '2027-01-13', 'future'))).toEqual(['11 Gym']);
  });

  it('removes the series record when it is deleted from its first date', () => {
    expect(remove(SERIES_PLAN, '2027-01-11', 'future').seriesList).toEqual([]);
  });
});

describe('listEditScopes', () => {
  it.each([
    [{ title: 'Swim' }, ['single', 'future']],
    [{ repeatWeekdays: [1] }, ['future']],
    [{ date: '2027-01-14' }, ['single']],
  ])('for the edit %j returns %j', (patch, expected) => {
    const task = getInstance(SERIES_PLAN, '2027-01-13');

    expect(listEditScopes(task, { ...task, ...patch })).toEqual(expected);
  });
});

describe('any sequence of series changes', () => {
  const stepArbitrary = fc.record({
    index: fc.nat(),
    scope: fc.constantFrom('single', 'future'),
    patch: fc.option(
      fc.record(
        {
          title: fc.constantFrom('Run', 'Swim'),
          date: januaryDateArbitrary,
          repeatWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
        },
        { requiredKeys: [] },
      ),
    ),
  });
  const listAll = (plan) => listPlanTasks(plan, '2027-01-01', '2027-02-14');

  function createChange(plan, { index, scope, patch }) {
    const tasks = listAll(plan);
    const task = tasks[index % tasks.length];
    const change =
      patch === null
        ? deleteTaskInScope(plan, task, scope)
        : editTask(plan, task, { ...task, ...patch }, scope, CONTEXT);
    return { task, change };
  }

  const planArbitrary = fc
    .array(stepArbitrary, { maxLength: 6 })
    .map((steps) =>
      steps.reduce(
        (plan, step) =>
          listAll(plan).length === 0 ? plan : previewChange(plan, createChange(plan, step).change),
        SERIES_PLAN,
      ),
    )
    .filter((plan) => listAll(plan).length > 0);

  it('never changes a date before the selected instance in an "all future" change', () => {
    fc.assert(
      fc.property(planArbitrary, stepArbitrary, (plan, step) => {
        const { task, change } = createChange(plan, { ...step, scope: 'future' });
        const lastDate = addDays(task.date, -1);

        expect(listPlanTasks(previewChange(plan, change), '2027-01-01', lastDate)).toEqual(
          listPlanTasks(plan, '2027-01-01', lastDate),
        );
      }),
    );
  });

  it('is reversed by its inverse', () => {
    fc.assert(
      fc.property(planArbitrary, stepArbitrary, (plan, step) => {
        const { change } = createChange(plan, step);

        const restoredPlan = previewChange(previewChange(plan, change), invertChange(plan, change));

        expect(listAll(restoredPlan)).toEqual(listAll(plan));
      }),
    );
  });
});

describe('isChangeIntact', () => {
  const change = updateTask(buildTask(), { startMinute: 720 }, 1);
  const changedPlan = previewChange(buildPlan([buildTask()]), change);

  it('is true right after the change', () => {
    expect(isChangeIntact(changedPlan, change)).toBe(true);
  });

  it('is false once the task has changed again', () => {
    expect(isChangeIntact(setStatus(changedPlan, '2027-01-12', 'done'), change)).toBe(false);
  });
});

import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { deleteTaskInScope, editTask } from '@Domain/Planner/seriesChanges';
import { updateTask } from '@Domain/Planner/taskChanges';
import { addDays } from '@Domain/Time/isoDate';
import { createAppStores } from '@Stores/createAppStores';
import { buildTask, buildTaskInput, storeTasks } from '@test/factories/task';

const RANGE = { startDate: '2026-12-28', endDate: '2027-01-24' };

const summarizeTasks = (tasks) =>
  tasks.getTasksInRange(RANGE).map((task) => `${task.date} ${task.title} ${task.status}`);

/** Two unfinished past tasks, one task today, and a Wednesday series with one instance done. */
function createFixture() {
  const device = createFakeDevice();
  const stores = createAppStores(device);
  storeTasks(stores, [
    buildTask({ title: 'Last year', date: '2026-12-30' }),
    buildTask({ title: 'Yesterday', date: '2027-01-11' }),
    buildTask({ title: 'Today' }),
  ]);
  stores.tasks.add(buildTaskInput({ title: 'Gym', repeatWeekdays: [3] }));
  stores.tasks.apply(updateTask(getInstance(stores.tasks, '2027-01-20'), { status: 'done' }, 1));
  return { device, ...stores };
}

const getInstance = (tasks, date) => tasks.getTasksOnDate(date)[0];

const OPERATIONS = {
  'a move to another date': (tasks) =>
    tasks.apply(updateTask(getInstance(tasks, '2027-01-12'), { date: '2027-01-15' }, 2)),
  'a move of an instance': (tasks) =>
    tasks.apply(updateTask(getInstance(tasks, '2027-01-13'), { date: '2027-01-15' }, 2)),
  'an "all future" edit': (tasks) => {
    const task = getInstance(tasks, '2027-01-13');
    const input = { ...task, title: 'Swim' };
    tasks.apply(editTask(tasks.getState(), task, input, 'future', tasks.createChangeContext()));
  },
  'an "all future" deletion': (tasks) =>
    tasks.apply(deleteTaskInScope(tasks.getState(), getInstance(tasks, '2027-01-13'), 'future')),
  'a rollover': (tasks) => tasks.rollOver(),
};

describe.each(Object.entries(OPERATIONS))('%s', (_, operate) => {
  const reference = createFixture();
  const tasksBefore = summarizeTasks(reference.tasks);
  reference.device.storage.resetCounters();
  operate(reference.tasks);
  const tasksAfter = summarizeTasks(reference.tasks);
  const laterWriteNumbers = Array.from(
    { length: reference.device.storage.writeCount - 1 },
    (_item, index) => index + 2,
  );

  it('throws and changes nothing when its first write fails', () => {
    const { device, tasks } = createFixture();
    device.storage.failFromWrite(1);

    expect(() => operate(tasks)).toThrow('Simulated write failure');
    expect(summarizeTasks(tasks)).toEqual(tasksBefore);
  });

  it.each(laterWriteNumbers)('is complete after a kill at write %i', (writeNumber) => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { device, tasks } = createFixture();
    device.storage.failFromWrite(writeNumber);

    operate(tasks);

    device.storage.stopFailing();
    expect(summarizeTasks(createAppStores(device).tasks)).toEqual(tasksAfter);
  });

  it('survives the next change after a kill at its second write', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { device, tasks } = createFixture();
    device.storage.failFromWrite(2);
    operate(tasks);
    device.storage.stopFailing();

    createAppStores(device).tasks.add(buildTaskInput({ date: '2027-03-01' }));

    expect(summarizeTasks(createAppStores(device).tasks)).toEqual(tasksAfter);
  });
});

describe('the task store', () => {
  it('refuses an invalid task', () => {
    const stores = createFixture();

    expect(() => storeTasks(stores, [buildTask({ startMinute: 1430 })])).toThrow();
  });

  it('returns the same array for a date that a change did not touch', () => {
    const { tasks } = createFixture();
    const tasksBefore = tasks.getTasksOnDate('2027-01-12');

    tasks.add(buildTaskInput({ date: '2027-01-14' }));

    expect(tasks.getTasksOnDate('2027-01-12')).toBe(tasksBefore);
  });

  it('notifies once for a change that writes several keys', () => {
    const { tasks } = createFixture();
    const listener = jest.fn();
    tasks.subscribe(listener);

    tasks.rollOver();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('deletes an instance that rollover has passed when "all future" starts before it', () => {
    const { tasks } = createFixture();
    tasks.rollOver('2027-02-01');

    OPERATIONS['an "all future" deletion'](tasks);

    expect(tasks.getTasksOnDate('2027-01-20')).toEqual([]);
  });

  it('rebuilds a lost index at the next rollover', () => {
    const { database, tasks } = createFixture();
    const { taskDateIndex, ...snapshot } = database.readSnapshot();
    database.replaceSnapshot(snapshot);

    tasks.rollOver();

    expect(tasks.getTasksOnDate('2027-01-12')).toHaveLength(3);
  });

  it('reads as many keys at start-up with 1,000 days of history as with 30', () => {
    function countStartupReads(dayCount) {
      const device = createFakeDevice();
      const stores = createAppStores(device);
      const history = Array.from({ length: dayCount }, (_, index) =>
        buildTask({ date: addDays('2027-01-10', -index), status: 'done' }),
      );
      storeTasks(stores, [...history, buildTask({ date: '2027-01-11' })]);
      stores.tasks.rollOver('2027-01-11');
      device.storage.resetCounters();
      createAppStores(device).tasks.rollOver();
      return device.storage.readCount;
    }

    expect(countStartupReads(1000)).toBe(countStartupReads(30));
  });
});

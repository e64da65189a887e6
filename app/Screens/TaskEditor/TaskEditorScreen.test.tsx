import { buildTask, buildTaskInput } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { enterTitle, pickStart, renderPlan } from '@test/interactions/planner';
import { runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const openNewTask = (options = {}) => renderPlan([], { route: ['TaskEditor'], ...options });

async function openTask(overrides = {}) {
  const app = await renderPlan([buildTask(overrides)]);
  await pressButton(/^Design review/);
  return app;
}

const listTasks = (app, date = '2027-01-12') => app.stores.tasks.getTasksOnDate(date);

describe('a new task', () => {
  it('starts at the next quarter hour, for an hour, unprotected', async () => {
    const app = await openNewTask();
    await enterTitle('  Read  ');
    await pressByRole('radio', 'Focus');

    await pressButton('Save');

    expect(listTasks(app)).toMatchObject([
      { title: 'Read', startMinute: 615, durationMinutes: 60, blockProfileId: null },
    ]);
  });

  it('is rejected with a title of spaces only', async () => {
    await openNewTask();
    await enterTitle('   ');

    await pressButton('Save');

    expect(screen.getByText('Give the task a title')).toBeOnTheScreen();
  });

  it('shows the end-time error before a title is typed', async () => {
    const app = await openNewTask();

    await pickStart(app, 1410);

    expect(screen.getByText('Ends after midnight')).toBeOnTheScreen();
  });

  it('says why Save is refused, since the end-time error may be scrolled out of view', async () => {
    const app = await openNewTask();
    await enterTitle('Read');
    await pickStart(app, 1410);

    await pressButton('Save');

    expect(screen.getByText(/^A task must end by midnight/)).toBeOnTheScreen();
  });

  it('lasts 24 hours when it starts and ends at 00:00', async () => {
    const app = await openNewTask();
    await enterTitle('Conference');
    await pickStart(app, 0);
    app.device.dateTimePicker.timeDialog.setNextResponse(0);
    await pressButton(/^Ends/);

    await pressButton('Save');

    expect(listTasks(app)).toMatchObject([{ startMinute: 0, durationMinutes: 1440 }]);
  });

  it('is stored once when Save is tapped twice', async () => {
    const app = await openNewTask();
    await enterTitle('Read');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(() => [fireEvent.press(saveButton), fireEvent.press(saveButton)]);

    expect(listTasks(app)).toHaveLength(1);
  });

  it('stays in the form when the write fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const app = await openNewTask();
    await enterTitle('Read');
    app.device.storage.failFromWrite(1);

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read');
  });

  it('names the task that it overlaps', async () => {
    await renderPlan([buildTask()], { route: ['TaskEditor', { prefill: { startMinute: 690 } }] });

    expect(screen.getByText('Overlaps “Design review” at 11:00 – 12:00')).toBeOnTheScreen();
  });

  it('shows a banner until notifications are allowed', async () => {
    await openNewTask({ permissions: { notifications: false } });

    await pressButton('Allow');

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  it('can be protected with the default profile', async () => {
    const app = await openNewTask();
    await enterTitle('Read');
    await pressByRole('radio', 'Focus');
    await pressByRole('switch', /^Protect this task/);

    await pressButton('Save');

    expect(listTasks(app)).toMatchObject([{ blockProfileId: 'default' }]);
  });
});

describe('a stored task', () => {
  it('moves to a picked date', async () => {
    const app = await openTask();
    app.device.dateTimePicker.dateDialog.setNextResponse('2027-02-03');
    await pressButton(/^Date/);

    await pressButton('Save');

    expect([listTasks(app).length, listTasks(app, '2027-02-03').length]).toEqual([0, 1]);
  });

  it.each([
    ['planned', 'Skip', 'skipped'],
    ['skipped', 'Skipped', 'planned'],
  ])('that is %s becomes, after "%s", %s', async (status, label, expectedStatus) => {
    const app = await openTask({ status });

    await pressByRole('checkbox', label);

    expect(listTasks(app)).toMatchObject([{ status: expectedStatus }]);
  });

  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after Delete task and %s leaves %i tasks', async (choice, expectedCount) => {
    const app = await openTask();
    await pressButton('Delete task');

    await pressButton(choice);

    expect(listTasks(app)).toHaveLength(expectedCount);
  });

  it('opens the focus timer', async () => {
    const app = await openTask();

    await pressButton('Start focus');

    expect(app.getRouteName()).toBe('Focus');
  });
});

describe('an instance of a series', () => {
  async function openInstance() {
    const app = await renderPlan([], {
      arrange: ({ stores }) => stores.tasks.add(buildTaskInput({ repeatWeekdays: [2] })),
    });
    await pressButton(/^Design review/);
    return app;
  }
  const listTitles = (app) =>
    [...listTasks(app), ...listTasks(app, '2027-01-19')].map((task) => task.title);

  it.each([
    ['This one', ['Retro', 'Design review']],
    ['All future', ['Retro', 'Retro']],
  ])('is edited for "%s"', async (scope, expectedTitles) => {
    const app = await openInstance();
    await enterTitle('Retro');
    await pressButton('Save');

    await pressButton(scope);

    expect(listTitles(app)).toEqual(expectedTitles);
  });

  it.each([
    ['This one', ['Design review']],
    ['All future', []],
  ])('is deleted for "%s"', async (scope, expectedTitles) => {
    const app = await openInstance();
    await pressButton('Delete task');

    await pressButton(scope);

    expect(listTitles(app)).toEqual(expectedTitles);
  });
});

describe('a pressed reminder', () => {
  async function pressReminderAt(time) {
    const app = await renderPlan([buildTask({ reminderOffsetMinutes: 10 })]);
    await app.advanceTo(time);
    const [{ id }] = app.device.notifications.listDelivered();
    await runAndSettle(() => app.device.notifications.pressReminder(id));
  }

  it('opens its task', async () => {
    await pressReminderAt('2027-01-12T10:55');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Design review');
  });

  it('leads to the copy of a task that was carried', async () => {
    await pressReminderAt('2027-01-13T08:00');

    await pressButton('Open');

    expect(screen.getByRole('button', { name: 'Date, Wed 13 Jan' })).toBeOnTheScreen();
  });

  it('says so when its task no longer exists', async () => {
    await renderPlan([], { route: ['TaskEditor', { taskId: 'deleted', date: '2027-01-12' }] });

    expect(screen.getByText('This task is no longer here')).toBeOnTheScreen();
  });
});

describe('in Strict Mode, a protected task in progress', () => {
  it.each([
    ['a new category', 'radio', 'Work', 'Save'],
    ['the removal of its profile', 'switch', /^Protect this task/, 'Save'],
    ['deletion', 'button', 'Delete task', 'Delete'],
  ])('waits for the phrase before %s', async (_, role, name, confirmLabel) => {
    const app = await openTask({ category: 'FOCUS', blockProfileId: 'default', startMinute: 600 });
    await runAndSettle(() => app.stores.blocker.setStrictMode(true));
    await pressByRole(role, name);

    await pressButton(confirmLabel);

    expect(screen.getByLabelText('Confirmation phrase')).toBeOnTheScreen();
    expect(listTasks(app)).toMatchObject([{ blockProfileId: 'default' }]);
  });
});

import { buildTask, buildTaskInput } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const swipe = (testId, translationX) =>
  runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [{ state: State.END, translationX }]),
  );

const getHeading = (name) => screen.getByRole('heading', { name });

describe('the Day view', () => {
  it('prompts to plan an empty day', async () => {
    await renderPlan();

    expect(screen.getByText('Tap the timeline to plan')).toBeOnTheScreen();
  });

  it('starts a new task where the task before the tapped slot ends', async () => {
    await renderPlan([buildTask({ durationMinutes: 75 })]);

    await pressButton('Add a task at 12:15');

    expect(screen.getByRole('button', { name: 'Start, 12:15' })).toBeOnTheScreen();
  });

  it('starts a new task at half past when the lower half of an hour is tapped', async () => {
    await renderPlan();

    await pressButton('Add a task at 09:30');

    expect(screen.getByRole('button', { name: 'Start, 09:30' })).toBeOnTheScreen();
  });

  it('moves the now line each minute', async () => {
    const app = await renderPlan();

    await app.advanceTime({ minutes: 1 });

    expect(screen.getByLabelText('Now, 10:13')).toBeOnTheScreen();
  });

  it('shows the new day with its carried tasks when it stays open past midnight', async () => {
    const app = await renderPlan([buildTask()], { time: '2027-01-12T23:59' });

    await app.advanceTime({ minutes: 1 });

    expect(screen.getByText('Carried from Tuesday')).toBeOnTheScreen();
  });

  it.each([
    [{ startMinute: 690 }, 'Other, 11:30 – 12:30, Work, Overlaps'],
    [{ startMinute: 720 }, 'Other, 12:00 – 13:00, Work'],
    [{ startMinute: 720, status: 'done' }, 'Other, 12:00 – 13:00, Work, Done'],
    [{ startMinute: 720, seriesId: 'series' }, 'Other, 12:00 – 13:00, Work, Repeats'],
    [
      { startMinute: 720, category: 'FOCUS', blockProfileId: 'default' },
      'Other, 12:00 – 13:00, Focus, Protected',
    ],
  ])('labels the task %j as "%s"', async (overrides, expectedLabel) => {
    await renderPlan([buildTask(), buildTask({ title: 'Other', ...overrides })]);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('opens the last of four simultaneous 5-minute tasks', async () => {
    await renderPlan(['A', 'B', 'C', 'D'].map((title) => buildTask({ title, durationMinutes: 5 })));

    await pressButton(/^D, 11:00/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('D');
  });

  it.each([
    ['planned', 'done'],
    ['done', 'planned'],
  ])('changes a %s task to %s with its checkbox', async (status, expectedStatus) => {
    const app = await renderPlan([buildTask({ status })]);

    await pressByRole('checkbox', 'Done: Design review');

    expect(app.stores.tasks.getTask('Design review', '2027-01-12').status).toBe(expectedStatus);
  });
});

describe('changing the date', () => {
  it.each([
    ['day-swipe', -120, 'Tomorrow'],
    ['day-swipe', 120, 'Yesterday'],
    ['day-swipe', -30, 'Today'],
    ['week-swipe', -120, 'Tue 19 Jan'],
  ])('after a %s of %i dp shows "%s"', async (testId, translationX, expectedTitle) => {
    await renderPlan();

    await swipe(testId, translationX);

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('jumps to a picked date', async () => {
    const app = await renderPlan();
    app.device.dateTimePicker.dateDialog.setNextResponse('2029-03-01');

    await pressButton('Go to a date');

    expect(getHeading('Thu 1 Mar')).toBeOnTheScreen();
  });

  it('jumps back to today', async () => {
    await renderPlan([], { route: ['Plan', { date: '2027-05-01' }] });

    await pressButton('Go to today');

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('starts a new task on the shown date', async () => {
    await renderPlan();
    await pressButton('Friday, 15 January');

    await pressButton('New task');

    expect(screen.getByRole('button', { name: 'Date, Fri 15 Jan' })).toBeOnTheScreen();
  });
});

describe('left-over tasks', () => {
  async function openLeftOvers() {
    const app = await renderPlan([buildTask(), buildTask({ title: 'Gym', startMinute: 900 })]);
    await app.advanceTime({ days: 1 });
    await app.advanceTime({ days: 1 });
    await pressButton('Review');
    return app;
  }

  it('move to today', async () => {
    const app = await openLeftOvers();

    await pressButton('Move to today: Gym');

    expect(app.stores.tasks.getTasksOnDate('2027-01-14')).toMatchObject([{ title: 'Gym' }]);
  });

  it('are skipped by Dismiss', async () => {
    const app = await openLeftOvers();

    await pressButton('Dismiss: Gym');

    expect(app.stores.tasks.getTasksOnDate('2027-01-13')).toMatchObject([
      { status: 'planned' },
      { status: 'skipped' },
    ]);
  });

  it('are no longer announced after Dismiss all', async () => {
    await openLeftOvers();

    await pressButton('Dismiss all');

    expect(screen.queryByText(/left over/)).toBeNull();
  });

  it('include a task that was just created on a past date', async () => {
    const app = await renderPlan();

    await runAndSettle(() => app.stores.tasks.add(buildTaskInput({ date: '2026-11-03' })));

    expect(screen.getByText('1 task left over')).toBeOnTheScreen();
  });
});

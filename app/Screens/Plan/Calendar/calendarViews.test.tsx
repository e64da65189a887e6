import { buildSessionOptions } from '@test/factories/blocker';
import { buildTask } from '@test/factories/task';
import { pressButton, pressByRole } from '@test/interactions/controls';
import { renderPlan } from '@test/interactions/planner';
import { runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const THURSDAY_TASK = buildTask({ date: '2027-01-14' });

async function openView(name, tasks = [THURSDAY_TASK], options = {}) {
  const app = await renderPlan(tasks, options);
  await pressByRole('radio', name);
  return app;
}

describe('the Week view', () => {
  it('starts on the first weekday of the locale', async () => {
    await openView('Week', [], {
      formatSettings: { languageTag: 'en-US', uses24HourClock: false, firstWeekday: 0 },
    });

    expect(screen.getByRole('heading', { name: 'January 10 – 16' })).toBeOnTheScreen();
  });

  it('flags an overlap', async () => {
    await openView('Week', [buildTask(), buildTask({ title: 'Call', startMinute: 690 })]);

    expect(
      screen.getByRole('button', { name: /Call, 11:30 – 12:30, Work, Overlaps$/ }),
    ).toBeOnTheScreen();
  });

  it('opens the day of a tapped column', async () => {
    await openView('Week');

    await pressButton(/^Thursday, 14 January: Design review/);

    expect(screen.getByRole('heading', { name: 'Thu 14 Jan' })).toBeOnTheScreen();
  });

  it('says when the next week is empty', async () => {
    await openView('Week');

    await pressButton('Next week');

    expect(screen.getByText('Nothing planned this week')).toBeOnTheScreen();
  });
});

describe('the Month view', () => {
  it('totals the planned time of a category within the month', async () => {
    await openView('Month', [THURSDAY_TASK, buildTask(), buildTask({ date: '2027-02-01' })]);

    expect(screen.getByText('Work 2h')).toBeOnTheScreen();
  });

  it('opens a tapped day', async () => {
    await openView('Month');

    await pressButton('Thursday, 14 January: Work');

    expect(screen.getByRole('heading', { name: 'Thu 14 Jan' })).toBeOnTheScreen();
  });

  it('selects today on a return to the current month', async () => {
    await openView('Month');
    await pressButton('Next month');

    await pressButton('Previous month');
    await pressByRole('radio', 'Day');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('says when the month is empty', async () => {
    await openView('Month', []);

    expect(screen.getByText('Nothing planned this month')).toBeOnTheScreen();
  });
});

describe('the Year view', () => {
  async function openYearWithSession() {
    const app = await renderPlan([], { time: '2027-01-05T09:00' });
    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));
    await app.advanceTo('2027-01-07T09:00');
    await app.navigate('Plan');
    await pressByRole('radio', 'Year');
    return app;
  }

  it('summarises the focus time in text', async () => {
    await openYearWithSession();

    expect(screen.getByText('25m of focus on 1 day')).toBeOnTheScreen();
  });

  it('opens a day through its enlarged month', async () => {
    await openYearWithSession();
    await pressButton('January: 25m of focus on 1 day');

    await pressButton('Tuesday, 5 January: 25m of focus');

    expect(screen.getByRole('heading', { name: 'Tue 5 Jan' })).toBeOnTheScreen();
  });

  it('leads to the timer when the year has no session', async () => {
    const app = await openView('Year');

    await pressButton('Start a session');

    expect(app.getRouteName()).toBe('Focus');
  });
});

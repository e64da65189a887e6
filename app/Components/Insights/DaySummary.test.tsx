import { buildRule, buildSessionOptions } from '@test/factories/blocker';
import { buildTask, storeTasks } from '@test/factories/task';
import { arrangeVisits } from '@test/factories/usage';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const SUMMARY_NAME = 'Day summary: 1 of 2 done, 25m focus, 10m distracted';

/** A session at 10:30-10:55, then Video until 11:05, with a FOCUS task at 11:00-12:00. */
async function renderRecordedDay() {
  const app = await renderApp({
    route: ['Plan'],
    time: '2027-01-12T10:30',
    arrangeDevice: arrangeVisits([]),
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule({ dailyLimitMinutes: 90 }));
      stores.usage.recordDismissedOpen('com.example.chat');
      stores.focus.startSession(buildSessionOptions());
      storeTasks(stores, [
        buildTask({ category: 'FOCUS' }),
        buildTask({ title: 'Walk', startMinute: 480, status: 'done' }),
      ]);
    },
  });
  await app.advanceTime({ minutes: 25 });
  await app.openApp('Video');
  await app.advanceTime({ minutes: 10 });
  await runAndSettle(() => app.device.foreground.showLauncher());
  return app;
}

describe('the day summary', () => {
  it('opens planned and actual focus, distraction in FOCUS tasks and stopped opens', async () => {
    await renderRecordedDay();

    await pressByRole('button', SUMMARY_NAME);

    expect(screen.getByText('1h planned')).toBeOnTheScreen();
    expect(screen.getByText('5m during Focus tasks')).toBeOnTheScreen();
    expect(screen.getByText('0 blocked · 1 dismissed')).toBeOnTheScreen();
  });

  it('stays on a past day', async () => {
    const app = await renderRecordedDay();
    await app.advanceTo('2027-01-13T09:00');

    await app.navigate('Plan', { date: '2027-01-12' });

    expect(screen.getByRole('button', { name: SUMMARY_NAME })).toBeVisible();
  });

  it('is absent on a future day', async () => {
    await renderApp({
      route: ['Plan', { date: '2027-01-13' }],
      arrange: ({ stores }) => storeTasks(stores, [buildTask({ date: '2027-01-13' })]),
    });

    expect(screen.queryByRole('button', { name: /^Day summary/ })).toBeNull();
  });

  it('reports unknown distraction, not zero, without usage data', async () => {
    await renderApp({
      route: ['Plan'],
      permissions: { usage: false },
      arrange: ({ stores }) => storeTasks(stores, [buildTask()]),
    });

    await pressByRole('button', 'Day summary: 0 of 1 done');

    expect(screen.getByText('No usage was recorded')).toBeOnTheScreen();
  });
});

describe('the strip', () => {
  it('shows sessions and distraction at their times', async () => {
    await renderRecordedDay();

    expect(
      screen.getByLabelText('Focus sessions: 10:30 – 10:55. Distraction: 10:55 – 11:05.'),
    ).toBeVisible();
  });

  it('keeps distraction at its original local time after a time-zone change', async () => {
    const app = await renderRecordedDay();

    await runAndSettle(() => app.device.clock.setTimeZone('Asia/Tokyo'));

    expect(screen.getByLabelText(/Distraction: 10:55 – 11:05/)).toBeVisible();
  });
});

import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildSessionOptions } from '@test/factories/blocker';

const startSession = () =>
  createTestRuntime({ arrange: ({ stores }) => stores.focus.startSession(buildSessionOptions()) });

it('shows a countdown to the deadline of a running session', async () => {
  const { device } = await startSession();

  expect(device.notifications.getCountdown()).toEqual({
    title: 'Focus session',
    body: '25-minute session',
    endEpochMs: device.clock.parseTime('2027-01-12T10:37'),
  });
});

it('replaces the countdown by the remaining time while paused', async () => {
  const { device, stores } = await startSession();

  stores.focus.pauseSession();
  await flushPromises();

  expect(device.notifications.getCountdown()).toMatchObject({
    body: 'Paused with 25:00 left',
    endEpochMs: null,
  });
});

it('hides the countdown when the session is stopped', async () => {
  const { device, stores } = await startSession();

  stores.focus.stopSession();
  await flushPromises();

  expect(device.notifications.getCountdown()).toBeNull();
});

describe('in a process that starts in the background', () => {
  async function restartInBackground() {
    const app = await startSession();
    await app.device.notifications.hideCountdown();
    app.device.lifecycle.pause();
    await app.restart();
    return app;
  }

  it('does not start the foreground service', async () => {
    const { device } = await restartInBackground();

    expect(device.notifications.getCountdown()).toBeNull();
  });

  it('starts the foreground service on resume', async () => {
    const { device } = await restartInBackground();

    device.lifecycle.resume();
    await flushPromises();

    expect(device.notifications.getCountdown()?.title).toBe('Focus session');
  });
});

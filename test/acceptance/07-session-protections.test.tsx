import { buildProfile, buildRule } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';

const MESSAGE = { appLabel: 'Chat', title: 'New message', body: 'Lunch?' };

/** Starts a 25-minute session whose profile blocks the Video app. */
async function startSession() {
  const app = await renderApp({
    route: ['Focus'],
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule({ activeDuring: 'focusOnly' }));
      stores.blockProfiles.upsert(buildProfile());
    },
  });
  await pressByRole('button', /All distractions/);
  await pressByRole('radio', /Deep work/);
  await pressByRole('button', 'Start');
  return app;
}

it('shows the overlay for the video app during the session', async () => {
  const app = await startSession();

  await app.openApp('Video');

  expect(app.device.foreground.getScreen()).toMatchObject({
    type: 'block',
    block: { reason: 'focusSession' },
  });
});

it('opens the video app after completion', async () => {
  const app = await startSession();
  await app.advanceTime({ minutes: 25 });

  await app.openApp('Video');

  expect(app.device.foreground.getScreen().type).toBe('app');
});

it.each([
  [{ minutes: 24, seconds: 59 }, true],
  [{ minutes: 25 }, false],
])('after %j silences a notification: %s', async (duration, isSilenced) => {
  const app = await startSession();

  await app.advanceTime(duration);

  expect(app.device.notifications.postFromOtherApp(MESSAGE).isSilenced).toBe(isSilenced);
});

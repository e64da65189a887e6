import { buildRule } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function pauseInStrictMode() {
  const app = await renderApp({
    route: ['Blocker'],
    arrange: ({ stores }) => stores.blockRules.upsert(buildRule()),
  });
  await pressByRole('switch', /Strict Mode/);
  await pressByRole('button', 'Turn on');
  await pressByRole('button', 'Pause for 15 minutes');
  return app;
}

it('allows the first 15-minute pause of the day', async () => {
  const app = await pauseInStrictMode();

  await app.openApp('Video');

  expect(app.device.foreground.getScreen().type).toBe('app');
});

it('refuses a second pause', async () => {
  const app = await pauseInStrictMode();
  await app.advanceTime({ minutes: 15 });

  await pressByRole('button', 'Pause for 15 minutes');

  expect(screen.getByText('No pauses left today')).toBeOnTheScreen();
  expect(app.device.blockEnforcer.policy.pausedUntil).toBeNull();
});

it('allows a pause again on the next day', async () => {
  const app = await pauseInStrictMode();
  await app.advanceTo('2027-01-13T00:00');

  await pressByRole('button', 'Pause for 15 minutes');

  expect(screen.getByText('Blocking is paused')).toBeOnTheScreen();
});

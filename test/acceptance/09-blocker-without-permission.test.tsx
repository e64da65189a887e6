import { buildRule } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function revokeDetection() {
  const app = await renderApp({
    route: ['Blocker'],
    arrange: ({ stores }) => stores.blockRules.upsert(buildRule()),
  });
  await runAndSettle(() => app.device.permissions.setGranted('accessibility', false));
}

it('shows the blocker as inactive', async () => {
  await revokeDetection();

  expect(screen.getByRole('heading', { name: 'Blocking is inactive' })).toBeOnTheScreen();
});

it('links to a status row that reads revoked', async () => {
  await revokeDetection();

  await pressByRole('button', 'Review permissions');

  expect(screen.getByRole('button', { name: /^App detection, Revoked/ })).toBeOnTheScreen();
});

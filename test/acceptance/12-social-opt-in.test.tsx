import { addFocusMinutes } from '@test/factories/social';
import { FakeServer } from '@test/FakeServer/FakeServer';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('while signed out, Social', () => {
  it('sends no request and opens no connection', async () => {
    const server = new FakeServer();
    const { stores, device } = await renderApp({ server, route: ['Social'] });

    await runAndSettle(async () => {
      addFocusMinutes(stores, '2027-01-12', 25);
      await device.lifecycle.runWhilePaused(() => device.backgroundTask.run());
    });

    expect(server.requests).toEqual([]);
    expect(device.pushGateway.isRegistered).toBe(false);
  });

  it('requires sign-in for the leaderboard', async () => {
    await renderApp({ server: new FakeServer(), route: ['Social'] });

    expect(screen.getByText(/^Sign in to see the leaderboard/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Leaderboard' })).toBeNull();
  });
});

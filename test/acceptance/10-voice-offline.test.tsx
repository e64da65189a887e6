import { FakeServer } from '@test/FakeServer/FakeServer';
import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function dictateOffline() {
  const app = await renderApp({
    server: new FakeServer(),
    route: ['Plan'],
    arrangeDevice: ({ network }) => network.setOnline(false),
  });
  await pressByRole('button', 'Add a task by voice');
  await pressByRole('button', 'Continue');
  await app.advanceTime({ seconds: 3 });
  await pressByRole('button', 'Stop recording');
  return app;
}

describe('dictating in airplane mode', () => {
  it('shows a toast and creates no task', async () => {
    const app = await dictateOffline();

    expect(screen.getByText('Voice planning needs a connection.')).toBeOnTheScreen();
    expect(
      app.stores.tasks.getTasksInRange({ startDate: '2027-01-12', endDate: '2027-01-13' }),
    ).toEqual([]);
  });

  it('offers manual entry', async () => {
    const app = await dictateOffline();

    await pressByRole('button', 'Type it');

    expect(app.getRouteName()).toBe('TaskEditor');
  });
});

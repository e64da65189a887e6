import { createServerWithUsers } from '@test/factories/social';
import { buildTask, storeTasks } from '@test/factories/task';
import { pressByRole } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderSignedIn } from '@test/renderSignedIn';
import { screen } from '@testing-library/react-native';

async function renderShareSheet(status) {
  const setup = createServerWithUsers();
  setup.server.addPartnership(setup.user, setup.noor, status);
  const task = buildTask({
    title: 'Dentist',
    category: 'GENERAL',
    startMinute: 900,
    durationMinutes: 30,
    notes: 'Private',
  });
  const app = await renderSignedIn(setup, {
    route: ['Plan'],
    arrange: ({ stores }) => storeTasks(stores, [task]),
  });
  await pressByRole('button', /^Share/);
  return { ...setup, app };
}

test('sends only the title, category and times of each task', async () => {
  const { server } = await renderShareSheet('active');

  await pressByRole('button', /Send to Noor/);

  expect(server.plans.map(({ tasks }) => tasks)).toEqual([
    [{ title: 'Dentist', category: 'GENERAL', startMinute: 900, durationMinutes: 30 }],
  ]);
});

test('offline, says that the plan will be sent later', async () => {
  const { app } = await renderShareSheet('active');
  await runAndSettle(() => app.device.network.setOnline(false));

  await pressByRole('button', /Send to Noor/);

  expect(
    screen.getByText('Your plan will be sent to Noor when you’re back online'),
  ).toBeOnTheScreen();
});

test('offline, queues the same plan once', async () => {
  const { app } = await renderShareSheet('active');
  await runAndSettle(() => app.device.network.setOnline(false));
  await pressByRole('button', /Send to Noor/);
  await pressByRole('button', 'Share plan');

  await pressByRole('button', /Send to Noor/);

  expect(app.stores.socialSession.getState().queuedPlans).toHaveLength(1);
});

test('does not offer a pending partner', async () => {
  await renderShareSheet('pending');

  expect(screen.queryByText('Send to Noor')).toBeNull();
});

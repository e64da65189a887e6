import { buildProfile, buildRule, buildSessionOptions } from '@test/factories/blocker';
import { buildTask, storeTasks } from '@test/factories/task';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const renderFocus = (options = {}) => renderApp({ route: ['Focus'], ...options });
const planTask = ({ stores }) => storeTasks(stores, [buildTask({ id: 'review' })]);

it('starts a session of the chosen preset and opens it', async () => {
  const app = await renderFocus();
  await pressByRole('radio', '45 minutes');

  await pressByRole('button', 'Start');

  expect(app.getRouteName()).toBe('FocusSession');
  expect(screen.getByRole('timer')).toHaveTextContent('45:00');
});

it('records one session when Start is tapped twice', async () => {
  const app = await renderFocus();
  const startButton = screen.getByRole('button', { name: 'Start' });

  await runAndSettle(() => [1, 2].forEach(() => fireEvent.press(startButton)));
  await app.advanceTime({ minutes: 30 });

  expect(app.stores.focus.history.read('2027-01-12')).toHaveLength(1);
});

it('counts a running session in the total of today', async () => {
  const app = await renderFocus({
    arrange: ({ stores }) => stores.focus.startSession(buildSessionOptions()),
  });

  await app.advanceTime({ minutes: 10 });

  expect(screen.getByText('10m today')).toBeOnTheScreen();
});

it('preselects the FOCUS task in progress', async () => {
  const task = buildTask({ title: 'Write chapter 4', category: 'FOCUS', startMinute: 600 });

  await renderFocus({ arrange: ({ stores }) => storeTasks(stores, [task]) });

  expect(screen.getByRole('button', { name: /Write chapter 4/ })).toBeOnTheScreen();
});

it('starts a session with the chosen profile', async () => {
  const app = await renderFocus({
    arrange: ({ stores }) => {
      stores.blockRules.upsert(buildRule());
      stores.blockProfiles.upsert(buildProfile());
    },
  });
  await pressByRole('button', /All distractions/);
  await pressByRole('radio', /Deep work/);

  await pressByRole('button', 'Start');

  expect(app.stores.focus.getState().blockProfileId).toBe('deep-work');
});

it('starts a session for the chosen task', async () => {
  await renderFocus({ arrange: planTask });
  await pressByRole('button', /Choose a task/);
  await pressByRole('radio', /Design review/);

  await pressByRole('button', 'Start');

  expect(screen.getByRole('heading', { name: 'Design review' })).toBeOnTheScreen();
});

it('preselects the task that the route names', async () => {
  await renderFocus({
    arrange: planTask,
    route: ['Focus', { taskId: 'review', taskDate: '2027-01-12' }],
  });

  expect(screen.getByRole('button', { name: /Design review/ })).toBeOnTheScreen();
});

it('keeps the chosen length after a restart', async () => {
  const app = await renderFocus();
  await pressByRole('radio', '90 minutes');

  await app.restart(['Focus']);

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 90 });
});

it.each([
  [{ accessibility: false }, 'block apps'],
  [{ notificationListener: false }, 'silence notifications'],
  ['none', 'block apps or silence notifications'],
])('with the permissions %j warns that it cannot %s', async (permissions, failure) => {
  await renderFocus({ permissions });

  expect(screen.getByText(`Evenhour can’t ${failure} without permission.`)).toBeOnTheScreen();
});

it('shows the running session in place of the set-up', async () => {
  await renderFocus({ arrange: ({ stores }) => stores.focus.startSession(buildSessionOptions()) });

  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

it('reports a session that could not be stored', async () => {
  const app = await renderFocus();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  app.device.storage.failFromWrite(1);

  await pressByRole('button', 'Start');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('Focus');
});

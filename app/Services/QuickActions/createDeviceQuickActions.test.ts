import { FakeAppLifecycle } from '@dev/Fakes/FakeAppLifecycle';
import { addListener, setItems } from 'expo-quick-actions';

import { createDeviceQuickActions } from './createDeviceQuickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'planner' },
  setItems: jest.fn(async () => {}),
  addListener: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('publishes the Planner and Focus Timer shortcuts', async () => {
  await createDeviceQuickActions(new FakeAppLifecycle()).register();

  expect(setItems).toHaveBeenCalledWith([
    { id: 'planner', title: 'Planner', icon: 'ic_launcher' },
    { id: 'focusTimer', title: 'Focus Timer', icon: 'ic_launcher' },
  ]);
});

test('defers publishing until the app is in the foreground', async () => {
  const lifecycle = new FakeAppLifecycle();
  lifecycle.pause();
  const registration = createDeviceQuickActions(lifecycle).register();
  expect(setItems).not.toHaveBeenCalled();

  lifecycle.resume();
  await registration;

  expect(setItems).toHaveBeenCalledTimes(1);
});

test('returns the initial action once', () => {
  const quickActions = createDeviceQuickActions(new FakeAppLifecycle());

  expect([quickActions.getInitialAction(), quickActions.getInitialAction()]).toEqual([
    'planner',
    null,
  ]);
});

test.each([
  ['focusTimer', [['focusTimer']]],
  ['unknown', []],
])('reports the action %s as %j', (id, expectedCalls) => {
  const listener = jest.fn();
  createDeviceQuickActions(new FakeAppLifecycle()).onAction(listener);
  const [handleAction] = jest.mocked(addListener).mock.lastCall;

  handleAction({ id, title: 'Shortcut' });

  expect(listener.mock.calls).toEqual(expectedCalls);
});

import { AppState } from 'react-native';

import { createDeviceLifecycle } from './createDeviceLifecycle';

test.each([
  ['onResume', 'active', 1],
  ['onResume', 'background', 0],
  ['onPause', 'background', 1],
  ['onPause', 'active', 0],
])('%s on a change to %s fires %i times', (method, status, expectedCallCount) => {
  const listener = jest.fn();
  createDeviceLifecycle()[method](listener);
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  handleChange(status);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  ['active', true],
  ['background', false],
])('isInForeground in state %s is %p', (status, expected) => {
  AppState.currentState = status;

  expect(createDeviceLifecycle().isInForeground()).toBe(expected);
});

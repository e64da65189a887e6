import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createDeviceBackgroundTask } from './createDeviceBackgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('defines the task synchronously and registers it hourly', () => {
  createDeviceBackgroundTask();

  expect(defineTask).toHaveBeenCalledWith('evenhour.periodic', expect.any(Function));
  expect(registerTaskAsync).toHaveBeenCalledWith('evenhour.periodic', { minimumInterval: 60 });
});

test('reports success only after the listener has finished', async () => {
  const steps = [];
  createDeviceBackgroundTask().onRun(async () => {
    await new Promise(setImmediate);
    steps.push('listener');
  });
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;

  steps.push(await runTask({}));

  expect(steps).toEqual(['listener', 1]);
});

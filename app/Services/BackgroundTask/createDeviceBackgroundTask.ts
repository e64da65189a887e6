import { createAsyncEmitter } from '@Services/createAsyncEmitter';
import { logRejection } from '@Services/logRejection';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskService } from './BackgroundTaskService';

const TASK_NAME = 'evenhour.periodic';
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called while the bundle loads, because a headless start renders no component. */
export function createDeviceBackgroundTask(): BackgroundTaskService {
  const runs = createAsyncEmitter('Background task');

  defineTask(TASK_NAME, async () => {
    await runs.emit();
    return BackgroundTaskResult.Success;
  });
  logRejection(
    'Background task registration',
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  );

  return { onRun: runs.subscribe };
}

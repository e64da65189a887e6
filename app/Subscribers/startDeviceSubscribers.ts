import type { Unsubscribe } from '@Services/unsubscribe';

import type { AppRuntime } from './AppRuntime';
import { createSerialTask } from './createSerialTask';

/** Keeps the clock and permission stores current. */
export function startDeviceSubscribers({ services, stores }: AppRuntime): Unsubscribe[] {
  const refreshPermissions = createSerialTask('Permission refresh', stores.permissions.refresh);
  void refreshPermissions();

  return [
    services.clock.onChange(stores.clock.refresh),
    services.lifecycle.onResume(stores.clock.refresh),
    services.backgroundTask.onRun(stores.clock.refresh),
    services.lifecycle.onResume(refreshPermissions),
  ];
}

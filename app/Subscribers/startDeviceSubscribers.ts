import type { Unsubscribe } from '@Services/unsubscribe';

import type { AppRuntime } from './AppRuntime';
import { createSerialTask } from './createSerialTask';

/** Android binds the accessibility service up to a few seconds after its grant or a restart. */
const BINDING_RECHECK_DELAYS_MS = [1000, 3000, 10_000];

/** Keeps the clock and permission stores current. */
export function startDeviceSubscribers({ services, stores }: AppRuntime): Unsubscribe[] {
  const refreshPermissions = createSerialTask('Permission refresh', stores.permissions.refresh);
  let recheckTimers: ReturnType<typeof setTimeout>[] = [];

  function cancelRechecks(): void {
    recheckTimers.forEach(clearTimeout);
  }

  async function refreshAndRecheck(): Promise<void> {
    await refreshPermissions();
    cancelRechecks();
    const { states, hasDetectionConsent } = stores.permissions.getState();
    if (hasDetectionConsent && states?.accessibility !== 'granted') {
      recheckTimers = BINDING_RECHECK_DELAYS_MS.map((ms) => setTimeout(refreshPermissions, ms));
    }
  }

  void refreshAndRecheck();

  return [
    services.clock.onChange(stores.clock.refresh),
    services.lifecycle.onResume(stores.clock.refresh),
    services.backgroundTask.onRun(stores.clock.refresh),
    services.lifecycle.onResume(refreshAndRecheck),
    cancelRechecks,
  ];
}

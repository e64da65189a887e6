import type { DeviceClock } from './Clock/DeviceClock';
import type { AppLifecycle } from './Lifecycle/AppLifecycle';
import type { OnlineServices } from './OnlineServices';

interface OnlineServiceDependencies {
  /** Has no trailing slash. Null when the build has no usable API address. */
  apiUrl: string | null;
  clock: DeviceClock;
  lifecycle: AppLifecycle;
}

export const createDeviceOnlineServices: (
  dependencies: OnlineServiceDependencies,
) => OnlineServices = () => ({});

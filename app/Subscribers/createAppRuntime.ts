import type { AppServices } from '@Services/AppServices';
import { createAppStores } from '@Stores/createAppStores';

import type { AppRuntime } from './AppRuntime';
import { startBlockerSubscribers } from './Blocker/startBlockerSubscribers';
import { startFocusSubscribers } from './Focus/startFocusSubscribers';
import { startInsightsSubscribers } from './Insights/startInsightsSubscribers';
import { startLauncherSubscribers } from './Launcher/startLauncherSubscribers';
import { startPlannerSubscribers } from './Planner/startPlannerSubscribers';
import { startSocialSubscribers } from './Social/startSocialSubscribers';
import { startDeviceSubscribers } from './startDeviceSubscribers';

export interface StartedAppRuntime extends AppRuntime {
  /** Stops every subscriber. */
  dispose(): void;
}

/** Creates the stores and starts the subscribers. An entry point calls this once. */
export function createAppRuntime(services: AppServices): StartedAppRuntime {
  const runtime = { services, stores: createAppStores(services) };
  const subscriptions = [
    ...startDeviceSubscribers(runtime),
    ...startLauncherSubscribers(runtime),
    ...startPlannerSubscribers(runtime),
    ...startFocusSubscribers(runtime),
    ...startBlockerSubscribers(runtime),
    ...startInsightsSubscribers(runtime),
    ...startSocialSubscribers(runtime),
  ];
  return { ...runtime, dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}

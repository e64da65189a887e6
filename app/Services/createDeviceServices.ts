import type { AppServices } from './AppServices';
import { createDeviceBackgroundTask } from './BackgroundTask/createDeviceBackgroundTask';
import { createDeviceBlockEnforcer } from './BlockEnforcer/createDeviceBlockEnforcer';
import { createDeviceClock } from './Clock/createDeviceClock';
import { createDeviceOnlineServices } from './createDeviceOnlineServices';
import { createDeviceDateTimePicker } from './DateTimePicker/createDeviceDateTimePicker';
import { createDeviceDisplay } from './Display/createDeviceDisplay';
import { createDeviceDocuments } from './Documents/createDeviceDocuments';
import { createDeviceHaptics } from './Haptics/createDeviceHaptics';
import { createDeviceHomeRole } from './HomeRole/createDeviceHomeRole';
import { createDeviceIdGenerator } from './Id/createDeviceIdGenerator';
import { createDeviceInstalledApps } from './InstalledApps/createDeviceInstalledApps';
import { createDeviceLifecycle } from './Lifecycle/createDeviceLifecycle';
import { createDeviceNotifications } from './Notifications/createDeviceNotifications';
import { parseApiUrl } from './parseApiUrl';
import { createDevicePermissions } from './Permissions/createDevicePermissions';
import { createDeviceQuickActions } from './QuickActions/createDeviceQuickActions';
import { createDeviceShare } from './Share/createDeviceShare';
import { createDeviceStorage } from './Storage/createDeviceStorage';
import { createDeviceSystemWidgets } from './SystemWidgets/createDeviceSystemWidgets';
import { createDeviceUsageStats } from './UsageStats/createDeviceUsageStats';
import { createDeviceWallpaper } from './Wallpaper/createDeviceWallpaper';

/** Creates the Android adapters and registers their headless tasks. index.ts calls this once. */
export function createDeviceServices(): AppServices {
  const clock = createDeviceClock();
  const lifecycle = createDeviceLifecycle();
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL as string | undefined, __DEV__);

  return {
    ...createDeviceOnlineServices({ apiUrl }),
    backgroundTask: createDeviceBackgroundTask(),
    blockEnforcer: createDeviceBlockEnforcer(),
    clock,
    dateTimePicker: createDeviceDateTimePicker(clock),
    display: createDeviceDisplay(),
    documents: createDeviceDocuments(),
    haptics: createDeviceHaptics(),
    homeRole: createDeviceHomeRole(),
    ids: createDeviceIdGenerator(),
    installedApps: createDeviceInstalledApps(),
    lifecycle,
    notifications: createDeviceNotifications(lifecycle),
    permissions: createDevicePermissions(clock),
    quickActions: createDeviceQuickActions(lifecycle),
    share: createDeviceShare(),
    storage: createDeviceStorage(),
    systemWidgets: createDeviceSystemWidgets(),
    usageStats: createDeviceUsageStats(),
    wallpaper: createDeviceWallpaper(),
  };
}

import { toUnsubscribe } from '@Services/unsubscribe';

import { InstalledAppsModule } from '../../../modules/device/src/InstalledAppsModule';
import type { InstalledAppService } from './InstalledAppService';

export function createDeviceInstalledApps(): InstalledAppService {
  return {
    listApps: () => InstalledAppsModule.listApps(),
    launchApp: ({ packageName, activityName, profileSerial }) =>
      InstalledAppsModule.launchApp(packageName, activityName, profileSerial),
    openAppInfo: ({ packageName, activityName, profileSerial }) =>
      InstalledAppsModule.openAppInfo(packageName, activityName, profileSerial),
    requestUninstall: ({ packageName, profileSerial }) =>
      InstalledAppsModule.requestUninstall(packageName, profileSerial),
    onAppsChanged: (listener) =>
      toUnsubscribe(InstalledAppsModule.addListener('onAppsChanged', listener)),
  };
}

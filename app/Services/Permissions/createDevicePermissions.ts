import type { PermissionKey } from '@Domain/Launcher/permission';
import type { DeviceClock } from '@Services/Clock/DeviceClock';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { PermissionsModule } from '../../../modules/device/src/PermissionsModule';
import type { PermissionService } from './PermissionService';

const POST_NOTIFICATIONS_API_LEVEL = 33;

/**
 * After repeated refusals Android refuses a request without showing its dialog, and does not say
 * so. A refusal that arrives sooner than this did not come from the user.
 */
const MIN_USER_RESPONSE_MS = 600;

async function requestRuntimePermission(permission: Permission): Promise<boolean> {
  return (await PermissionsAndroid.request(permission)) === PermissionsAndroid.RESULTS.GRANTED;
}

/** Resolves to whether the permission is granted, and to false at once if it has no dialog. */
async function showPermissionDialog(key: PermissionKey): Promise<boolean> {
  if (key === 'home') {
    return PermissionsModule.requestHomeRole();
  }
  if (key === 'microphone') {
    return requestRuntimePermission(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO);
  }
  if (key === 'notifications' && Number(Platform.Version) >= POST_NOTIFICATIONS_API_LEVEL) {
    return requestRuntimePermission(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return false;
}

export function createDevicePermissions(clock: DeviceClock): PermissionService {
  return {
    getGrants: () => PermissionsModule.getGrants(),
    request: async (key) => {
      const startElapsedMs = clock.getInstant().elapsedMs;
      const isGranted = await showPermissionDialog(key);
      const responseMs = clock.getInstant().elapsedMs - startElapsedMs;
      if (!isGranted && responseMs < MIN_USER_RESPONSE_MS) {
        await PermissionsModule.openSettings(key);
      }
    },
    openSettings: (key) => PermissionsModule.openSettings(key),
    openOwnAppInfo: () => PermissionsModule.openOwnAppInfo(),
  };
}

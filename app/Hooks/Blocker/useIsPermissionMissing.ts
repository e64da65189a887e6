import type { PermissionKey } from '@Domain/Launcher/permission';
import { usePermissionState } from '@Hooks/usePermissionState';

/** True for a missing or revoked permission, and false until the permissions have been read. */
export function useIsPermissionMissing(key: PermissionKey): boolean {
  return (usePermissionState(key) ?? 'granted') !== 'granted';
}

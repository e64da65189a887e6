import type { PermissionGrants, PermissionKey } from '@Domain/Launcher/permission';

export interface PermissionService {
  /** `accessibility` is true only while the service is both enabled and bound. */
  getGrants(): Promise<PermissionGrants>;
  /**
   * Shows the system dialog where one is available, and otherwise the matching settings page.
   * The outcome is read with `getGrants`.
   */
  request(key: PermissionKey): Promise<void>;
  /** Opens the system page on which the permission can be changed. */
  openSettings(key: PermissionKey): Promise<void>;
  /** Opens Evenhour's App info page, which has "Allow restricted settings". */
  openOwnAppInfo(): Promise<void>;
}

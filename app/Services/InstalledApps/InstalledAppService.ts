import type { AppIdentity, InstalledAppList } from '@Domain/Launcher/installedApp';
import type { Unsubscribe } from '@Services/unsubscribe';

export interface InstalledAppService {
  /** Lists the launchable apps of every profile, without Evenhour, in no defined order. */
  listApps(): Promise<InstalledAppList>;
  /** Rejects when Android cannot start the activity. */
  launchApp(app: AppIdentity): Promise<void>;
  openAppInfo(app: AppIdentity): Promise<void>;
  /** Opens the system's uninstall confirmation. */
  requestUninstall(app: AppIdentity): Promise<void>;
  /** Fires when a package or a profile is added, removed, updated, paused or resumed. */
  onAppsChanged(listener: () => void): Unsubscribe;
}

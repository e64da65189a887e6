import type { Unsubscribe } from '@Services/unsubscribe';

/** System actions of a home screen. `PermissionService` reads and requests the role itself. */
export interface HomeRoleService {
  /** Fires when the user presses Home while Evenhour holds the role. */
  onHomeEvent(listener: () => void): Unsubscribe;
  expandNotificationShade(): Promise<void>;
  openAlarms(): Promise<void>;
}

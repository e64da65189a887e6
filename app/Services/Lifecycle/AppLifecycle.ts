import type { Unsubscribe } from '@Services/unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  /** Fires on each return to the foreground, and may fire once just after start-up. */
  onResume(listener: () => void): Unsubscribe;
  onPause(listener: () => void): Unsubscribe;
}

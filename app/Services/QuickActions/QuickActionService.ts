import type { Unsubscribe } from '@Services/unsubscribe';

export type QuickActionId = 'planner' | 'focusTimer';

export interface QuickActionService {
  /** Publishes the app shortcuts to the system. */
  register(): Promise<void>;
  /** Returns the shortcut that cold-started the app, once. */
  getInitialAction(): QuickActionId | null;
  onAction(listener: (id: QuickActionId) => void): Unsubscribe;
}

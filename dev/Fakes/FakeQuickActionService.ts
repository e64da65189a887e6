import type { QuickActionId, QuickActionService } from '@Services/QuickActions/QuickActionService';

import { Emitter } from './Emitter';

export class FakeQuickActionService implements QuickActionService {
  isRegistered = false;
  /** The shortcut that cold-starts the app. */
  initialAction: QuickActionId | null = null;
  private readonly actions = new Emitter<QuickActionId>();
  readonly onAction = this.actions.subscribe;

  register = (): Promise<void> => {
    this.isRegistered = true;
    return Promise.resolve();
  };

  getInitialAction = (): QuickActionId | null => {
    const action = this.initialAction;
    this.initialAction = null;
    return action;
  };

  press(id: QuickActionId): void {
    this.actions.emit(id);
  }
}

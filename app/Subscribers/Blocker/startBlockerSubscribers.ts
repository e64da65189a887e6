import { getActiveSession } from '@Domain/Focus/focusPhase';
import { isTimerPaused } from '@Domain/Focus/timer';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppStores } from '@Stores/createAppStores';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

import { startPolicySubscriber } from './startPolicySubscriber';

/** During a session in Strict Mode, neither blocking nor the timer can be in a paused state. */
function endPausesInStrictSession({ blocker, focus }: AppStores): void {
  const session = getActiveSession(focus.getState());
  if (session === null || !blocker.getState().strictMode) {
    return;
  }
  blocker.resumeBlocking();
  if (isTimerPaused(session.timer)) {
    focus.resumeSession();
  }
}

export function startBlockerSubscribers(runtime: AppRuntime): Unsubscribe[] {
  const { services, stores } = runtime;
  const reconcile = createSerialTask('Blocker reconciliation', () => {
    stores.blocker.reconcile();
    endPausesInStrictSession(stores);
  });
  void reconcile();

  return [
    services.clock.onChange(reconcile),
    services.lifecycle.onResume(reconcile),
    services.backgroundTask.onRun(reconcile),
    stores.blocker.subscribe(reconcile),
    stores.focus.subscribe(reconcile),
    ...startPolicySubscriber(runtime),
  ];
}

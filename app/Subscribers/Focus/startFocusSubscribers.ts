import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

import { startCountdownSubscriber } from './startCountdownSubscriber';

export function startFocusSubscribers(runtime: AppRuntime): Unsubscribe[] {
  const { services, stores } = runtime;
  const reconcile = createSerialTask('Focus reconciliation', stores.focus.reconcile);
  void reconcile();

  return [
    services.blockEnforcer.onTimerAlarm(reconcile),
    services.clock.onChange(reconcile),
    services.lifecycle.onResume(reconcile),
    services.backgroundTask.onRun(reconcile),
    stores.focus.subscribe((phase, previousPhase) => {
      const hasCompleted = previousPhase.type === 'session' && phase.type === 'completion';
      if (hasCompleted && services.lifecycle.isInForeground()) {
        services.haptics.play('success');
      }
    }),
    ...startCountdownSubscriber(runtime),
  ];
}

import type { IsoDate } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

import { completeRemindedTask } from './completeRemindedTask';
import { createReminderReconciler } from './createReminderReconciler';

/** Runs the rollover and keeps the scheduled reminders in step with the tasks. */
export function startPlannerSubscribers(runtime: AppRuntime): Unsubscribe[] {
  const { services, stores } = runtime;

  // In Strict Mode, setting the clock ahead must not skip a protected task that is in progress.
  function getRolloverDate(): IsoDate {
    const wallDate = stores.clock.getState().date;
    const trustedDate = stores.blocker.getTrustedLocalTime().date;
    return trustedDate < wallDate ? trustedDate : wallDate;
  }

  const rollOver = createSerialTask('Rollover', () => stores.tasks.rollOver(getRolloverDate()));
  const reconcileReminders = createSerialTask(
    'Reminder reconciliation',
    createReminderReconciler(runtime),
  );

  async function refreshPlan(): Promise<void> {
    await rollOver();
    await reconcileReminders();
  }

  // A task that the user has just put on a past date stays there until the next start or resume.
  function isRolloverDue(): boolean {
    return stores.tasks.getState().dateIndex.rolloverDate !== stores.clock.getState().date;
  }

  function handleChange(): void {
    void (isRolloverDue() ? refreshPlan() : reconcileReminders());
  }

  void refreshPlan();

  return [
    services.lifecycle.onResume(refreshPlan),
    services.backgroundTask.onRun(refreshPlan),
    stores.tasks.subscribe(handleChange),
    stores.permissions.subscribe((_, previous) => previous.states && void reconcileReminders()),
    stores.clock.subscribe((current, previous) => {
      const isMinuteTick =
        current.minute === previous.minute + 1 && current.timeZone === previous.timeZone;
      if (isRolloverDue() || !isMinuteTick) {
        handleChange();
      }
    }),
    services.notifications.onEvent(async (event) => {
      // A background process receives no minute ticks.
      stores.clock.refresh();
      if (event.type === 'reminderDonePressed') {
        completeRemindedTask(stores, event.taskId, event.taskDate);
      }
      await refreshPlan();
    }),
  ];
}

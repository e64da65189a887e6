import { type FocusPhase, getPhaseTitle } from '@Domain/Focus/focusPhase';
import type { Countdown } from '@Services/Notifications/NotificationService';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';
import { formatCountdown } from '@Utils/formatDuration';
import { shallow } from 'zustand/shallow';

function buildCountdown(phase: FocusPhase): Countdown | null {
  if (!('timer' in phase)) {
    return null;
  }
  const { deadline, maxRemainingMs } = phase.timer;
  const body =
    deadline === null
      ? `Paused with ${formatCountdown(maxRemainingMs)} left`
      : `${phase.plannedMinutes}-minute ${phase.type}`;
  return { title: getPhaseTitle(phase), body, endEpochMs: deadline?.epochMs ?? null };
}

/** Keeps the countdown foreground service in step with the running session or break. */
export function startCountdownSubscriber({ services, stores }: AppRuntime): Unsubscribe[] {
  const { notifications, lifecycle } = services;
  /** Undefined until the first update, since an earlier process may have left a notification. */
  let shownCountdown: Countdown | null | undefined;

  const updateCountdown = createSerialTask('Countdown update', async () => {
    const countdown = buildCountdown(stores.focus.getState());
    if (shallow(countdown, shownCountdown)) {
      return;
    }
    if (countdown === null) {
      await notifications.hideCountdown();
      shownCountdown = null;
    } else if (lifecycle.isInForeground()) {
      // Android refuses to start a foreground service from the background. Resume retries it.
      await notifications.showCountdown(countdown);
      shownCountdown = countdown;
    }
  });
  void updateCountdown();

  return [stores.focus.subscribe(updateCountdown), lifecycle.onResume(updateCountdown)];
}

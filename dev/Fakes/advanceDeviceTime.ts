import { getRemainingMs } from '@Domain/Time/instant';

import type { FakeDevice } from './createFakeDevice';

function getMsToNextEvent({ blockEnforcer, clock, foreground, notifications }: FakeDevice): number {
  const nextReminder = notifications.listScheduled()[0];
  const { timerAlarm } = blockEnforcer.policy;
  const delaysMs = [
    nextReminder ? nextReminder.triggerEpochMs - clock.getEpochMs() : Infinity,
    timerAlarm ? getRemainingMs(timerAlarm.deadline, clock.getInstant()) : Infinity,
    foreground.getMsToNextEvaluation(),
  ];
  return Math.min(...delaysMs.filter((delayMs) => delayMs > 0));
}

/**
 * Advances the clock, and stops at each reminder, timer alarm and block decision on the way.
 * `flushPendingWork` runs around each step, so that the app reacts before the clock moves on.
 */
export async function advanceDeviceTime(
  device: FakeDevice,
  durationMs: number,
  flushPendingWork: () => Promise<void>,
): Promise<void> {
  await flushPendingWork();
  let remainingMs = durationMs;
  while (remainingMs > 0) {
    const stepMs = Math.min(remainingMs, getMsToNextEvent(device));
    device.clock.advance(stepMs);
    remainingMs -= stepMs;
    await flushPendingWork();
  }
}

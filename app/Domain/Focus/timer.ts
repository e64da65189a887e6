import { addMs, getRemainingMs, type Instant, instantSchema } from '@Domain/Time/instant';
import { MS_PER_SECOND } from '@Domain/Time/units';
import * as v from 'valibot';

/** The two clocks are not read at the same instant, so a smaller offset is not a clock change. */
const CLOCK_OFFSET_TOLERANCE_MS = MS_PER_SECOND;

export const timerSchema = v.object({
  /** Null while the timer is paused. */
  deadline: v.nullable(instantSchema),
  /** The remaining time at the last checkpoint. It bounds the wall-clock result after a reboot. */
  maxRemainingMs: v.number(),
});

export type Timer = v.InferOutput<typeof timerSchema>;

export function startTimer(durationMs: number, now: Instant): Timer {
  return { deadline: addMs(now, durationMs), maxRemainingMs: durationMs };
}

export function getTimerRemainingMs({ deadline, maxRemainingMs }: Timer, now: Instant): number {
  return deadline === null
    ? maxRemainingMs
    : Math.min(maxRemainingMs, getRemainingMs(deadline, now));
}

export function isTimerPaused(timer: Timer): boolean {
  return timer.deadline === null;
}

export function pauseTimer(timer: Timer, now: Instant): Timer {
  return { deadline: null, maxRemainingMs: getTimerRemainingMs(timer, now) };
}

/**
 * Records the remaining time. After a reboot or a clock change it also rebases the deadline, so
 * that its wall-clock and monotonic values agree again.
 */
export function checkpointTimer(timer: Timer, now: Instant): Timer {
  const { deadline } = timer;
  if (deadline === null) {
    return timer;
  }
  const remainingMs = getTimerRemainingMs(timer, now);
  const clockOffsetMs = Math.abs(now.epochMs + remainingMs - deadline.epochMs);
  if (deadline.bootCount !== now.bootCount || clockOffsetMs > CLOCK_OFFSET_TOLERANCE_MS) {
    return startTimer(remainingMs, now);
  }
  return remainingMs === timer.maxRemainingMs ? timer : { deadline, maxRemainingMs: remainingMs };
}

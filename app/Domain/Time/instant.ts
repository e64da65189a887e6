import * as v from 'valibot';

export const instantSchema = v.object({
  epochMs: v.number(),
  /** Monotonic milliseconds since boot. Comparable only between equal `bootCount` values. */
  elapsedMs: v.number(),
  bootCount: v.number(),
});

/** A point in time on both the wall clock and the monotonic clock. Deadlines use this type. */
export type Instant = v.InferOutput<typeof instantSchema>;

export function addMs(instant: Instant, durationMs: number): Instant {
  return {
    epochMs: instant.epochMs + durationMs,
    elapsedMs: instant.elapsedMs + durationMs,
    bootCount: instant.bootCount,
  };
}

/** Uses the monotonic clock within one boot, and the wall clock across a reboot. */
export function getMsBetween(start: Instant, end: Instant): number {
  return start.bootCount === end.bootCount
    ? end.elapsedMs - start.elapsedMs
    : end.epochMs - start.epochMs;
}

export function getRemainingMs(deadline: Instant, now: Instant): number {
  return Math.max(0, getMsBetween(now, deadline));
}

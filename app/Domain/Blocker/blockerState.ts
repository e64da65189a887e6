import { addMs, getRemainingMs, type Instant, instantSchema } from '@Domain/Time/instant';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import * as v from 'valibot';

export const PAUSE_MINUTE_OPTIONS = [15, 30, 60] as const;

export type PauseMinutes = (typeof PAUSE_MINUTE_OPTIONS)[number];

export const STRICT_PAUSE_MINUTES = 15;

const MAX_PAUSE_MINUTES = Math.max(...PAUSE_MINUTE_OPTIONS);
const MAX_DAY_LENGTH_MS = 25 * MS_PER_HOUR;

export const blockerStateSchema = v.object({
  strictMode: v.boolean(),
  /** Set while Strict Mode is on. See `getTrustedInstant`. */
  clockAnchor: v.nullable(instantSchema),
  pausedUntil: v.nullable(instantSchema),
  /** Read it with `getPausesToday`. */
  pausesToday: v.number(),
  /**
   * The midnight at which `pausesToday` and `clockAnchor` expire. It is set once a day, so a later
   * change of the clock or the time zone does not move it.
   */
  dayEndsAt: v.nullable(instantSchema),
});

export type BlockerState = v.InferOutput<typeof blockerStateSchema>;

export const INITIAL_BLOCKER_STATE: BlockerState = {
  strictMode: false,
  clockAnchor: null,
  pausedUntil: null,
  pausesToday: 0,
  dayEndsAt: null,
};

/** In Strict Mode, replaces the wall time by the anchor plus the monotonic time since then. */
export function getTrustedInstant({ clockAnchor }: BlockerState, now: Instant): Instant {
  return clockAnchor?.bootCount === now.bootCount
    ? addMs(clockAnchor, now.elapsedMs - clockAnchor.elapsedMs)
    : now;
}

/** Moves a deadline of an earlier boot onto the current monotonic clock, and drops a past one. */
function rebaseDeadline(
  deadline: Instant | null,
  maxRemainingMs: number,
  now: Instant,
): Instant | null {
  const remainingMs = deadline === null ? 0 : getRemainingMs(deadline, now);
  // A deadline beyond `maxRemainingMs` was recorded under a wrong clock that is now corrected.
  if (remainingMs === 0 || remainingMs > maxRemainingMs) {
    return null;
  }
  return deadline?.bootCount === now.bootCount ? deadline : addMs(now, remainingMs);
}

export function getPausesToday(state: BlockerState, now: Instant): number {
  return rebaseDeadline(state.dayEndsAt, MAX_DAY_LENGTH_MS, now) === null ? 0 : state.pausesToday;
}

export function startPause(state: BlockerState, minutes: PauseMinutes, now: Instant): BlockerState {
  return {
    ...state,
    pausedUntil: addMs(now, minutes * MS_PER_MINUTE),
    pausesToday: state.pausesToday + 1,
  };
}

export function endPause(state: BlockerState): BlockerState {
  return { ...state, pausedUntil: null };
}

export function enableStrictMode(state: BlockerState, now: Instant): BlockerState {
  return state.strictMode ? state : { ...endPause(state), strictMode: true, clockAnchor: now };
}

export function disableStrictMode(state: BlockerState): BlockerState {
  return { ...state, strictMode: false, clockAnchor: null };
}

/**
 * Drops past deadlines. At the end of the day and after a reboot, the anchor adopts the wall clock,
 * so an anchor that was taken from a wrong clock lasts one day at most.
 */
export function expireDeadlines(state: BlockerState, now: Instant): BlockerState {
  const maxPauseMinutes = state.strictMode ? STRICT_PAUSE_MINUTES : MAX_PAUSE_MINUTES;
  const dayEndsAt = rebaseDeadline(state.dayEndsAt, MAX_DAY_LENGTH_MS, now);
  const isAnchorCurrent = dayEndsAt !== null && state.clockAnchor?.bootCount === now.bootCount;
  return {
    ...state,
    clockAnchor: state.strictMode && !isAnchorCurrent ? now : state.clockAnchor,
    pausedUntil: rebaseDeadline(state.pausedUntil, maxPauseMinutes * MS_PER_MINUTE, now),
    pausesToday: getPausesToday(state, now),
    dayEndsAt,
  };
}

export function needsDayEnd(state: BlockerState): boolean {
  return state.dayEndsAt === null && (state.strictMode || state.pausesToday > 0);
}

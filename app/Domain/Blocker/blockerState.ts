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
  /** Valid until `pauseCountResetAt`. Read it with `getPausesToday`. */
  pausesToday: v.number(),
  pauseCountResetAt: v.nullable(instantSchema),
});

export type BlockerState = v.InferOutput<typeof blockerStateSchema>;

export const INITIAL_BLOCKER_STATE: BlockerState = {
  strictMode: false,
  clockAnchor: null,
  pausedUntil: null,
  pausesToday: 0,
  pauseCountResetAt: null,
};

/** In Strict Mode, replaces the wall time by the anchor plus the monotonic time since then. */
export function getTrustedInstant({ clockAnchor }: BlockerState, now: Instant): Instant {
  return clockAnchor?.bootCount === now.bootCount
    ? addMs(clockAnchor, now.elapsedMs - clockAnchor.elapsedMs)
    : now;
}

export function getPausesToday(state: BlockerState, now: Instant): number {
  const resetAt = state.pauseCountResetAt;
  const remainingMs = resetAt === null ? 0 : getRemainingMs(resetAt, now);
  // A reset more than one day ahead was recorded under a wrong clock that is now corrected.
  return remainingMs > 0 && remainingMs <= MAX_DAY_LENGTH_MS ? state.pausesToday : 0;
}

export function startPause(
  state: BlockerState,
  minutes: PauseMinutes,
  now: Instant,
  nextMidnight: Instant,
): BlockerState {
  return {
    ...state,
    pausedUntil: addMs(now, minutes * MS_PER_MINUTE),
    pausesToday: getPausesToday(state, now) + 1,
    pauseCountResetAt: nextMidnight,
  };
}

export function endPause(state: BlockerState): BlockerState {
  return state.pausedUntil === null ? state : { ...state, pausedUntil: null };
}

export function enableStrictMode(state: BlockerState, now: Instant): BlockerState {
  return state.strictMode ? state : { ...endPause(state), strictMode: true, clockAnchor: now };
}

export function disableStrictMode(state: BlockerState): BlockerState {
  return { ...state, strictMode: false, clockAnchor: null };
}

/** Moves a deadline of an earlier boot onto the current monotonic clock, and drops a past one. */
function rebaseDeadline(
  deadline: Instant | null,
  maxRemainingMs: number,
  now: Instant,
): Instant | null {
  const remainingMs = deadline === null ? 0 : getRemainingMs(deadline, now);
  if (remainingMs === 0 || remainingMs > maxRemainingMs) {
    return null;
  }
  return deadline?.bootCount === now.bootCount ? deadline : addMs(now, remainingMs);
}

/** Drops past deadlines, and re-anchors everything else after a reboot. */
export function reconcileBlockerState(state: BlockerState, now: Instant): BlockerState {
  const maxPauseMinutes = state.strictMode ? STRICT_PAUSE_MINUTES : MAX_PAUSE_MINUTES;
  const needsAnchor = state.strictMode && state.clockAnchor?.bootCount !== now.bootCount;
  return {
    ...state,
    clockAnchor: needsAnchor ? now : state.clockAnchor,
    pausedUntil: rebaseDeadline(state.pausedUntil, maxPauseMinutes * MS_PER_MINUTE, now),
    pausesToday: getPausesToday(state, now),
    pauseCountResetAt: rebaseDeadline(state.pauseCountResetAt, MAX_DAY_LENGTH_MS, now),
  };
}

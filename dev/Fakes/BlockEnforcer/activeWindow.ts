import type { ActiveWindow, BlockPolicy } from '@Domain/Blocker/blockPolicy';
import { getMsBetween, type Instant } from '@Domain/Time/instant';
import { addDays } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import type { DeviceClock } from '@Services/Clock/DeviceClock';

export type LocalTimeConverter = Pick<DeviceClock, 'toLocalTime' | 'toEpochMs'>;

/** `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The timeline on which a policy is evaluated: the wall clock, or the anchored one in Strict Mode. */
export interface PolicyClock {
  converter: LocalTimeConverter;
  nowMs: number;
  /** Add this to a time on the policy timeline to get the wall-clock time. */
  wallOffsetMs: number;
  today: TimeRange;
  resolveDeadline(deadline: Instant): number;
}

export function createPolicyClock(
  { clockAnchor }: BlockPolicy,
  now: Instant,
  converter: LocalTimeConverter,
): PolicyClock {
  const nowMs = clockAnchor ? clockAnchor.epochMs + getMsBetween(clockAnchor, now) : now.epochMs;
  const { date } = converter.toLocalTime(nowMs);
  return {
    converter,
    nowMs,
    wallOffsetMs: now.epochMs - nowMs,
    today: {
      startMs: converter.toEpochMs(date, 0),
      endMs: converter.toEpochMs(addDays(date, 1), 0),
    },
    resolveDeadline: (deadline) => nowMs + getMsBetween(now, deadline),
  };
}

function listRanges(window: ActiveWindow, timeMs: number, clock: PolicyClock): TimeRange[] {
  if (window.type === 'always') {
    return [{ startMs: -Infinity, endMs: Infinity }];
  }
  if (window.type === 'until') {
    return [{ startMs: -Infinity, endMs: clock.resolveDeadline(window.deadline) }];
  }
  const { startMinute, endMinute } = window;
  const toRange = (date: IsoDate): TimeRange => ({
    startMs: clock.converter.toEpochMs(date, startMinute),
    endMs: clock.converter.toEpochMs(endMinute <= startMinute ? addDays(date, 1) : date, endMinute),
  });
  if (window.type === 'dated') {
    return [toRange(window.date)];
  }
  const { date } = clock.converter.toLocalTime(timeMs);
  return [-1, 0, 1, 2].map((dayOffset) => toRange(addDays(date, dayOffset)));
}

/** Returns the occurrence of `window` that contains `timeMs`, else the next one, else null. */
export function findCurrentOrNextRange(
  window: ActiveWindow,
  timeMs: number,
  clock: PolicyClock,
): TimeRange | null {
  const ranges = listRanges(window, timeMs, clock);
  return ranges.find(({ startMs, endMs }) => endMs > timeMs && endMs > startMs) ?? null;
}

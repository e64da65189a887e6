import type { Instant } from '@Domain/Time/instant';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import * as v from 'valibot';

import {
  type FocusInterval,
  focusIntervalSchema,
  type FocusSession,
  type FocusTime,
  sumIntervalsMs,
} from './focusSession';
import { sessionMinutesSchema, snapSessionMinutes } from './sessionLength';
import { getTimerRemainingMs, isTimerPaused, pauseTimer, startTimer, timerSchema } from './timer';

export const sessionTaskSchema = v.object({
  id: v.string(),
  date: isoDateSchema,
  title: v.string(),
});

export type SessionTask = v.InferOutput<typeof sessionTaskSchema>;

export const activeSessionSchema = v.object({
  type: v.literal('session'),
  id: v.string(),
  startDate: isoDateSchema,
  startedAt: v.number(),
  /** The start of the current unpaused interval, in epoch milliseconds. */
  resumedAt: v.number(),
  plannedMinutes: sessionMinutesSchema,
  blockProfileId: v.string(),
  task: v.nullable(sessionTaskSchema),
  closedIntervals: v.array(focusIntervalSchema),
  timer: timerSchema,
});

/** A session that is running or paused. */
export type ActiveSession = v.InferOutput<typeof activeSessionSchema>;

export type SessionOptions = Pick<ActiveSession, 'plannedMinutes' | 'blockProfileId' | 'task'>;

export function createSession(
  id: string,
  options: SessionOptions,
  now: Instant,
  today: IsoDate,
): ActiveSession {
  const plannedMinutes = snapSessionMinutes(options.plannedMinutes);
  return {
    ...options,
    type: 'session',
    id,
    startDate: today,
    startedAt: now.epochMs,
    resumedAt: now.epochMs,
    plannedMinutes,
    closedIntervals: [],
    timer: startTimer(plannedMinutes * MS_PER_MINUTE, now),
  };
}

/** The open interval's length comes from the timer, so a clock change cannot alter it. */
function closeIntervals(session: ActiveSession, remainingMs: number): FocusInterval[] {
  const { plannedMinutes, closedIntervals, resumedAt } = session;
  const focusedMs = plannedMinutes * MS_PER_MINUTE - remainingMs;
  const openMs = focusedMs - sumIntervalsMs(closedIntervals);
  return openMs > 0
    ? [...closedIntervals, { startMs: resumedAt, endMs: resumedAt + openMs }]
    : closedIntervals;
}

/** Returns the unpaused time of `session` up to its timer's last checkpoint. */
export function getFocusTime(session: ActiveSession): FocusTime {
  return { intervals: closeIntervals(session, session.timer.maxRemainingMs) };
}

export function pauseSession(session: ActiveSession, now: Instant): ActiveSession {
  return {
    ...session,
    closedIntervals: closeIntervals(session, getTimerRemainingMs(session.timer, now)),
    timer: pauseTimer(session.timer, now),
  };
}

export function resumeSession(session: ActiveSession, now: Instant): ActiveSession {
  return isTimerPaused(session.timer)
    ? { ...session, resumedAt: now.epochMs, timer: startTimer(session.timer.maxRemainingMs, now) }
    : session;
}

/** The result is `completed` if no time remains at `now`, and `abandoned` otherwise. */
export function endSession(session: ActiveSession, now: Instant): FocusSession {
  const { id, plannedMinutes, startedAt, blockProfileId, task, timer } = session;
  const remainingMs = getTimerRemainingMs(timer, now);
  const intervals = closeIntervals(session, remainingMs);
  const focusedMs = sumIntervalsMs(intervals);
  const stoppedAt = isTimerPaused(timer) ? now.epochMs : (intervals.at(-1)?.endMs ?? startedAt);
  const endedAt = Math.max(stoppedAt, startedAt + focusedMs);
  return {
    id,
    plannedMinutes,
    startedAt,
    endedAt,
    pausedMs: endedAt - startedAt - focusedMs,
    state: remainingMs === 0 ? 'completed' : 'abandoned',
    blockProfileId,
    taskId: task?.id ?? null,
    intervals,
  };
}

import { sumBy } from '@Domain/Common/collections';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import * as v from 'valibot';

import { sessionMinutesSchema } from './sessionLength';

export const focusIntervalSchema = v.object({ startMs: v.number(), endMs: v.number() });

/** An unpaused part of a session, in epoch milliseconds. `endMs` is exclusive. */
export type FocusInterval = v.InferOutput<typeof focusIntervalSchema>;

export const focusSessionSchema = v.object({
  id: v.string(),
  plannedMinutes: sessionMinutesSchema,
  startedAt: v.number(),
  endedAt: v.number(),
  pausedMs: v.number(),
  state: v.picklist(['completed', 'abandoned']),
  blockProfileId: v.string(),
  taskId: v.nullable(v.string()),
  intervals: v.array(focusIntervalSchema),
});

/** A session that has ended. It is stored under the local date on which it started. */
export type FocusSession = v.InferOutput<typeof focusSessionSchema>;

/** The unpaused time of an ended or active session. */
export type FocusTime = Pick<FocusSession, 'intervals'>;

export function sumIntervalsMs(intervals: readonly FocusInterval[]): number {
  return sumBy(intervals, ({ startMs, endMs }) => endMs - startMs);
}

/** Returns the unpaused time of `sessions`, rounded to whole minutes. */
export function sumFocusMinutes(sessions: readonly FocusTime[]): number {
  const totalMs = sumBy(sessions, ({ intervals }) => sumIntervalsMs(intervals));
  return Math.round(totalMs / MS_PER_MINUTE);
}

export function countCompletedSessions(sessions: readonly FocusSession[]): number {
  return sessions.filter(({ state }) => state === 'completed').length;
}

import * as v from 'valibot';

import { type ActiveSession, activeSessionSchema, sessionTaskSchema } from './activeSession';
import { type Timer, timerSchema } from './timer';

const SHORT_BREAK_MINUTES = 5;
const LONG_BREAK_MINUTES = 15;
const SESSIONS_PER_LONG_BREAK = 4;

const completionSchema = v.object({
  type: v.literal('completion'),
  plannedMinutes: v.number(),
  endedAt: v.number(),
  task: v.nullable(sessionTaskSchema),
  breakMinutes: v.number(),
});

/** A completed session whose break offer the user has not answered. */
export type Completion = v.InferOutput<typeof completionSchema>;

const breakSchema = v.object({
  type: v.literal('break'),
  plannedMinutes: v.number(),
  timer: timerSchema,
});

export type TimedPhase = ActiveSession | v.InferOutput<typeof breakSchema>;

export const focusPhaseSchema = v.variant('type', [
  v.object({ type: v.literal('idle') }),
  activeSessionSchema,
  completionSchema,
  breakSchema,
]);

export type FocusPhase = v.InferOutput<typeof focusPhaseSchema>;

export const IDLE_PHASE: FocusPhase = { type: 'idle' };

export function getActiveSession(phase: FocusPhase): ActiveSession | null {
  return phase.type === 'session' ? phase : null;
}

/** Returns the timer of a session or a break. */
export function getPhaseTimer(phase: FocusPhase): Timer | null {
  return 'timer' in phase ? phase.timer : null;
}

export function getPhaseTitle(phase: TimedPhase): string {
  return phase.type === 'break' ? 'Break' : (phase.task?.title ?? 'Focus session');
}

/** `completedSessionCount` includes the session that has just ended. */
export function getBreakMinutes(completedSessionCount: number): number {
  return completedSessionCount % SESSIONS_PER_LONG_BREAK === 0
    ? LONG_BREAK_MINUTES
    : SHORT_BREAK_MINUTES;
}

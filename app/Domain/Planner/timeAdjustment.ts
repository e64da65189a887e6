import { MINUTES_PER_DAY } from '@Domain/Time/units';

import { MIN_DURATION_MINUTES, STEP_MINUTES, type TimeSpan } from './task';

// These functions run on the UI thread during a drag.

export type AdjustmentMode = 'move' | 'resize';

function snapAndClamp(minute: number, min: number, max: number): number {
  'worklet';
  const step = Math.max(Math.ceil(min / STEP_MINUTES), Math.round(minute / STEP_MINUTES));
  return Math.min(Math.floor(max / STEP_MINUTES), step) * STEP_MINUTES;
}

/** Returns the minute that a drag in `mode` changes: the start of a move, the end of a resize. */
export function getAdjustedEdge(span: TimeSpan, mode: AdjustmentMode): number {
  'worklet';
  return mode === 'move' ? span.startMinute : span.startMinute + span.durationMinutes;
}

/** Puts the adjusted edge at the step nearest to `edgeMinute` that keeps the task within its day. */
export function adjustTimeSpan(span: TimeSpan, mode: AdjustmentMode, edgeMinute: number): TimeSpan {
  'worklet';
  const { startMinute, durationMinutes } = span;
  if (mode === 'move') {
    const lastStartMinute = MINUTES_PER_DAY - durationMinutes;
    return { startMinute: snapAndClamp(edgeMinute, 0, lastStartMinute), durationMinutes };
  }
  const endMinute = snapAndClamp(edgeMinute, startMinute + MIN_DURATION_MINUTES, MINUTES_PER_DAY);
  return { startMinute, durationMinutes: endMinute - startMinute };
}

import * as v from 'valibot';

export const MIN_SESSION_MINUTES = 5;
export const MAX_SESSION_MINUTES = 120;
export const SESSION_STEP_MINUTES = 5;
export const DEFAULT_SESSION_MINUTES = 25;
export const SESSION_PRESET_MINUTES = [15, 25, 45, 60, 90] as const;

export const sessionMinutesSchema = v.pipe(
  v.number(),
  v.minValue(MIN_SESSION_MINUTES),
  v.maxValue(MAX_SESSION_MINUTES),
  v.multipleOf(SESSION_STEP_MINUTES),
);

/** Returns the valid session length that is nearest to `minutes`. */
export function snapSessionMinutes(minutes: number): number {
  'worklet';
  const steppedMinutes = Math.round(minutes / SESSION_STEP_MINUTES) * SESSION_STEP_MINUTES;
  return Math.min(MAX_SESSION_MINUTES, Math.max(MIN_SESSION_MINUTES, steppedMinutes));
}

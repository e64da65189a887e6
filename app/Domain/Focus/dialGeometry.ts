import { MAX_SESSION_MINUTES, MIN_SESSION_MINUTES, snapSessionMinutes } from './sessionLength';

/**
 * Returns the session length at a point given relative to the dial's centre, with y downwards.
 * A drag passes `previousMinutes`, and then stops at the top of the dial instead of wrapping.
 */
export function getDialMinutes(x: number, y: number, previousMinutes: number | null): number {
  'worklet';
  const turnFraction = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  const minutes = turnFraction * MAX_SESSION_MINUTES;
  if (previousMinutes !== null && Math.abs(minutes - previousMinutes) > MAX_SESSION_MINUTES / 2) {
    return previousMinutes > minutes ? MAX_SESSION_MINUTES : MIN_SESSION_MINUTES;
  }
  return snapSessionMinutes(minutes);
}

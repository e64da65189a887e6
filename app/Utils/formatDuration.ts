import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@Domain/Time/units';

import { padNumber } from './padNumber';

const SECONDS_PER_MINUTE = 60;

/** "45m", "2h" or "4h 05m", rounded to the nearest minute. */
export function formatMinutes(minuteCount: number): string {
  const roundedMinutes = Math.round(minuteCount);
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const minutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes}m`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${padNumber(minutes)}m`;
}

export function formatDurationMs(durationMs: number): string {
  return formatMinutes(durationMs / MS_PER_MINUTE);
}

/** "18:24" or "120:00". Rounds up, so "0:00" appears only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / MS_PER_SECOND);
  const seconds = padNumber(totalSeconds % SECONDS_PER_MINUTE);
  return `${Math.floor(totalSeconds / SECONDS_PER_MINUTE)}:${seconds}`;
}

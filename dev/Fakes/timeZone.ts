import { fromUtcDate } from '@Domain/Time/isoDate';
import type { IsoDate, LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '@Domain/Time/units';

const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getOffsetMs(epochMs: number, timeZone: string): number {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatsByTimeZone.set(timeZone, format);

  const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(format.format(epochMs)) ?? [];
  const offsetMinutes = Number(hours) * MINUTES_PER_HOUR + Number(minutes);
  return (sign === '-' ? -offsetMinutes : offsetMinutes) * MS_PER_MINUTE;
}

export function convertToLocalTime(epochMs: number, timeZone: string): LocalTime {
  const wallClock = new Date(epochMs + getOffsetMs(epochMs, timeZone));
  return {
    date: fromUtcDate(wallClock),
    minute: wallClock.getUTCHours() * MINUTES_PER_HOUR + wallClock.getUTCMinutes(),
  };
}

/** The offset before a transition gives both the first of two repeated times and a skipped time. */
export function convertToEpochMs(date: IsoDate, minute: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + minute * MS_PER_MINUTE;
  const offsetBeforeMs = getOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (offsetMs) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? offsetBeforeMs);
}

import { MINUTES_PER_HOUR } from '@Domain/Time/units';

const STEP_MINUTES = 5;
const HOURS_PER_DAY = 24;
const HOUR_NAMES = 'twelve one two three four five six seven eight nine ten eleven'.split(' ');
const SPECIAL_HOUR_NAMES: Record<number, string> = { 0: 'midnight', 12: 'noon' };
const OFFSET_NAMES = ['', 'Five', 'Ten', 'Quarter', 'Twenty', 'Twenty-five', 'Half'];

/** "Ten past ten" or "Quarter to noon", to the nearest five minutes. */
export function formatTimeInWords(minute: number): string {
  const roundedMinute = Math.round(minute / STEP_MINUTES) * STEP_MINUTES;
  const nearestHour = Math.ceil(roundedMinute / MINUTES_PER_HOUR - 0.5);
  const offsetMinutes = roundedMinute - nearestHour * MINUTES_PER_HOUR;
  const specialName = SPECIAL_HOUR_NAMES[nearestHour % HOURS_PER_DAY];
  const hourName = specialName ?? HOUR_NAMES[nearestHour % HOUR_NAMES.length];

  if (offsetMinutes === 0) {
    return specialName ? `It’s ${hourName}` : `It’s ${hourName} o’clock`;
  }
  const offsetName = OFFSET_NAMES[Math.abs(offsetMinutes) / STEP_MINUTES];
  return `${offsetName} ${offsetMinutes > 0 ? 'past' : 'to'} ${hourName}`;
}

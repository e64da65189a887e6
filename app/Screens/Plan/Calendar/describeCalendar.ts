import type { FocusSummary } from '@Domain/Calendar/focusHeatmap';
import { getYear } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import { formatMonthName } from '@Utils/calendarNames';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';

/** "January 2027". */
export function formatMonthAndYear(date: IsoDate): string {
  return `${formatMonthName(date, 'long')} ${getYear(date)}`;
}

/** "2026 · 442h of focus", with whole hours only, or "2026" before the first hour. */
export function formatYearTitle(date: IsoDate, focusMinutes: number): string {
  const hourCount = Math.floor(focusMinutes / MINUTES_PER_HOUR);
  return hourCount === 0 ? String(getYear(date)) : `${getYear(date)} · ${hourCount}h of focus`;
}

/** The accessibility label of a day: "Tuesday, 12 January: Focus, Work". */
export function describeDay(date: IsoDate, items: string[], formatter: TimeFormatter): string {
  return `${formatter.formatDate(date, 'long')}: ${items.join(', ') || 'nothing planned'}`;
}

/** "4h 05m of focus on 3 days". */
export function describeFocus({ totalMinutes, focusDayCount }: FocusSummary): string {
  return focusDayCount === 0
    ? 'No focus sessions'
    : `${formatMinutes(totalMinutes)} of focus on ${formatCount(focusDayCount, 'day')}`;
}

import type { FocusSummary } from '@Domain/Calendar/focusHeatmap';
import { getYear } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { formatMonthName } from '@Utils/calendarNames';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';

/** "January 2027". */
export function formatMonthAndYear(date: IsoDate): string {
  return `${formatMonthName(date, 'long')} ${getYear(date)}`;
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

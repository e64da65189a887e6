import { getDaysBetween, getYear } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import type { TimeFormatter } from '@Utils/createTimeFormatter';

const TITLES_BY_DAY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "Today" with "12 Jan", or "Thu 14 Jan" with its year when that is not the current one. */
export function getDayTitle(
  date: IsoDate,
  today: IsoDate,
  formatter: TimeFormatter,
): { title: string; subtitle?: string } {
  const relativeTitle = TITLES_BY_DAY_OFFSET.get(getDaysBetween(today, date));
  if (relativeTitle !== undefined) {
    return { title: relativeTitle, subtitle: formatter.formatDayAndMonth(date, 'short') };
  }
  return {
    title: formatter.formatDate(date, 'short'),
    subtitle: getYear(date) === getYear(today) ? undefined : String(getYear(date)),
  };
}

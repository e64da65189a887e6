import { toUtcDate } from '@Domain/Time/isoDate';
import type { IsoDate, Weekday } from '@Domain/Time/types';
import type { Month } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

export type NameWidth = 'short' | 'long';

const LOCALE_WIDTHS = { narrow: 'narrow', short: 'abbreviated', long: 'wide' } as const;

/** "T", "Tue" or "Tuesday". */
export function formatWeekdayName(weekday: Weekday, width: NameWidth | 'narrow'): string {
  return enUS.localize.day(weekday, { width: LOCALE_WIDTHS[width] });
}

/** "Jan" or "January". */
export function formatMonthName(date: IsoDate, width: NameWidth): string {
  const month = toUtcDate(date).getUTCMonth() as Month;
  return enUS.localize.month(month, { width: LOCALE_WIDTHS[width] });
}

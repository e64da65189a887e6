import { getDaysBetween, getYear } from '@Domain/Time/isoDate';
import type { PeriodUnit } from '@Domain/Time/period';
import type { DateRange, IsoDate } from '@Domain/Time/types';
import { formatMonthName } from '@Utils/calendarNames';
import type { TimeFormatter } from '@Utils/createTimeFormatter';

export type InsightsUnit = Exclude<PeriodUnit, 'year'>;

export interface InsightsPeriod {
  unit: InsightsUnit;
  range: DateRange;
  previousRange: DateRange;
  /** True when `range` includes today. */
  isCurrent: boolean;
}

const RECENT_DAY_TITLES = ['Today', 'Yesterday'];

export function getPeriodTitle(
  { unit, range }: InsightsPeriod,
  today: IsoDate,
  formatter: TimeFormatter,
): string {
  const year = getYear(range.endDate);
  const yearSuffix = year < getYear(today) ? ` ${year}` : '';
  switch (unit) {
    case 'day':
      return (
        RECENT_DAY_TITLES[getDaysBetween(range.startDate, today)] ??
        `${formatter.formatDate(range.startDate, 'long')}${yearSuffix}`
      );
    case 'week':
      return `${formatter.formatDateRange(range)}${yearSuffix}`;
    case 'month':
      return `${formatMonthName(range.startDate, 'long')} ${year}`;
  }
}

/** "yesterday", "last week" or "the week before". */
export function getPreviousPeriodName({ unit, isCurrent }: InsightsPeriod): string {
  if (!isCurrent) {
    return `the ${unit} before`;
  }
  return unit === 'day' ? 'yesterday' : `last ${unit}`;
}

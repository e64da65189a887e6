import { listDates } from '@Domain/Time/isoDate';
import { getMonthRange, getWeekRange, getYearRange, shiftPeriod } from '@Domain/Time/period';
import type { IsoDate, Weekday } from '@Domain/Time/types';
import { DAYS_PER_WEEK } from '@Domain/Time/units';

/** Returns the first date of each month in the year of `date`. */
export function listMonthStarts(date: IsoDate): IsoDate[] {
  const { startDate } = getYearRange(date);
  return Array.from({ length: 12 }, (_, index) => shiftPeriod('month', startDate, index));
}

/** Returns the month of `date` as rows of seven cells. A cell outside the month is null. */
export function buildMonthGrid(date: IsoDate, firstWeekday: Weekday): (IsoDate | null)[][] {
  const { startDate, endDate } = getMonthRange(date);
  const cells = listDates({
    startDate: getWeekRange(startDate, firstWeekday).startDate,
    endDate: getWeekRange(endDate, firstWeekday).endDate,
  }).map((cell) => (startDate <= cell && cell <= endDate ? cell : null));

  return Array.from({ length: cells.length / DAYS_PER_WEEK }, (_, rowIndex) =>
    cells.slice(rowIndex * DAYS_PER_WEEK, (rowIndex + 1) * DAYS_PER_WEEK),
  );
}

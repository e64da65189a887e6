import type { PeriodUsage } from '@Domain/Insights/periodUsage';
import { getScreenTimeMs, isCompleteDay, type UsageDay } from '@Domain/Insights/usageDay';
import { getDayOfMonth, getWeekday } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { DAYS_PER_WEEK, MINUTES_PER_HOUR } from '@Domain/Time/units';
import { formatWeekdayName } from '@Utils/calendarNames';
import type { TimeFormatter } from '@Utils/createTimeFormatter';
import { formatUsageMs } from '@Utils/describeUsage';
import { formatCount } from '@Utils/formatCount';

import type { InsightsUnit } from './insightsPeriod';

const HOURS_PER_AXIS_LABEL = 6;

export interface ChartValue {
  name: string;
  axisLabel: string | null;
  /** Null is a gap. */
  valueMs: number | null;
  /** True for a day that is in progress or was only partly recorded. */
  isPartial: boolean;
  /** True for a past day without data. */
  isMissing: boolean;
}

function buildHourlySeries(day: UsageDay, formatter: TimeFormatter): ChartValue[] {
  return day.hourlyMs.map((valueMs, hour) => ({
    valueMs,
    name: formatter.formatTimeRange(hour * MINUTES_PER_HOUR, (hour + 1) * MINUTES_PER_HOUR),
    axisLabel: hour % HOURS_PER_AXIS_LABEL === 0 ? formatter.formatHour(hour) : null,
    isPartial: false,
    isMissing: false,
  }));
}

function getDayAxisLabel(unit: InsightsUnit, date: IsoDate): string | null {
  if (unit === 'week') {
    return formatWeekdayName(getWeekday(date), 'narrow');
  }
  return getDayOfMonth(date) % DAYS_PER_WEEK === 1 ? String(getDayOfMonth(date)) : null;
}

/** Returns one value for each hour of a day, or for each day of a week or month. */
export function buildChartSeries(
  unit: InsightsUnit,
  days: PeriodUsage['days'],
  today: IsoDate,
  formatter: TimeFormatter,
): ChartValue[] {
  if (unit === 'day') {
    return days.flatMap(({ usage }) => (usage ? buildHourlySeries(usage, formatter) : []));
  }
  return days.map(({ date, usage }) => ({
    name: formatter.formatDate(date, 'short'),
    axisLabel: getDayAxisLabel(unit, date),
    valueMs: usage && getScreenTimeMs(usage),
    isPartial: usage !== null && (date === today || !isCompleteDay(usage)),
    isMissing: usage === null && date < today,
  }));
}

export function formatChartValue({ valueMs }: ChartValue): string {
  return valueMs === null ? 'No data' : formatUsageMs(valueMs);
}

export function getChartValueName({ name, isPartial }: ChartValue): string {
  return isPartial ? `${name}, part of the day` : name;
}

/** "Busiest: Tue 5 Jan, 3h 50m. No data for 2 days." */
export function summarizeSeries(series: readonly ChartValue[]): string {
  const maxMs = Math.max(...series.map(({ valueMs }) => valueMs ?? 0));
  const peak = series.find(({ valueMs }) => valueMs === maxMs);
  const missingCount = series.filter(({ isMissing }) => isMissing).length;
  const peakText =
    peak && maxMs > 0 ? `Busiest: ${peak.name}, ${formatUsageMs(maxMs)}.` : 'No screen time.';
  return missingCount === 0
    ? peakText
    : `${peakText} No data for ${formatCount(missingCount, 'day')}.`;
}

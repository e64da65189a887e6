import type { AppUsage } from '@Domain/Insights/usageDay';
import { MS_PER_MINUTE } from '@Domain/Time/units';

import { formatCount } from './formatCount';
import { formatDurationMs } from './formatDuration';

/** Like `formatDurationMs`, but a time that would round to zero is "<1m". */
export function formatUsageMs(durationMs: number): string {
  return durationMs > 0 && durationMs < MS_PER_MINUTE / 2 ? '<1m' : formatDurationMs(durationMs);
}

/** "45m today · 3 opens". */
export function describeUsageToday(usage: Pick<AppUsage, 'foregroundMs' | 'openCount'>): string {
  return usage.foregroundMs === 0
    ? 'Not opened today'
    : `${formatUsageMs(usage.foregroundMs)} today · ${formatCount(usage.openCount, 'open')}`;
}

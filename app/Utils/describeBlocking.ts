import type { BlockTarget, ShortFormSurface } from '@Domain/Blocker/blockPolicy';
import { type BlockProfile, listProfileTargets } from '@Domain/Blocker/blockProfile';
import type { BlockRule } from '@Domain/Blocker/blockRule';

import type { TimeFormatter } from './createTimeFormatter';
import { formatCount } from './formatCount';
import { formatMinutes } from './formatDuration';

export const SURFACE_LABELS: Record<ShortFormSurface, string> = {
  any: 'Short videos',
  videoShorts: 'YouTube Shorts',
  reels: 'Instagram Reels',
};

/** "4 apps and short videos blocked". */
function describeTargets(targets: readonly BlockTarget[]): string {
  const appCount = targets.filter(({ type }) => type === 'app').length;
  const hasShortForm = appCount < targets.length;
  if (appCount === 0) {
    return hasShortForm ? 'Short videos blocked' : 'Nothing blocked';
  }
  return `${formatCount(appCount, 'app')}${hasShortForm ? ' and short videos' : ''} blocked`;
}

export function describeProfile(profile: BlockProfile, rules: readonly BlockRule[]): string {
  return describeTargets(listProfileTargets(profile, rules));
}

/** "Always blocked", "During focus", "22:00 – 07:00" or "45m a day". */
export function describeRule(
  rule: BlockRule,
  formatter: TimeFormatter,
  formatLimit = (limitMinutes: number): string => `${formatMinutes(limitMinutes)} a day`,
): string {
  const { activeDuring, dailyLimitMinutes, scheduleStart, scheduleEnd } = rule;
  if (activeDuring === 'focusOnly') {
    return 'During focus';
  }
  const parts = [];
  if (dailyLimitMinutes !== null) {
    parts.push(formatLimit(dailyLimitMinutes));
  }
  if (activeDuring === 'schedule' && scheduleStart !== null && scheduleEnd !== null) {
    parts.push(formatter.formatTimeRange(scheduleStart, scheduleEnd));
  }
  return parts.join(' · ') || 'Always blocked';
}

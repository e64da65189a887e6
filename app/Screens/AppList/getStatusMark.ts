import type { TargetStatus } from '@Domain/Blocker/blockPolicy';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { formatDurationMs, formatMinutes } from '@Utils/formatDuration';

/** Returns the text at the end of an app's row, or null when there is nothing to report. */
export function getStatusMark(status: TargetStatus | undefined): string | null {
  if (status === undefined) {
    return null;
  }
  if (status.block !== null) {
    return status.block.reason === 'limit' ? 'Limit reached' : 'Blocked';
  }
  if (status.remainingMs !== null) {
    return `${formatMinutes(Math.ceil(status.remainingMs / MS_PER_MINUTE))} left`;
  }
  return status.usedTodayMs >= MS_PER_MINUTE
    ? `${formatDurationMs(status.usedTodayMs)} today`
    : null;
}

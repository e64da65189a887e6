import type { UsageInterval } from '@Domain/Insights/deviceActivity';

export interface UsageQueryResult {
  /** In start order, clipped to the queried range, without Evenhour's own time. */
  intervals: UsageInterval[];
  /** The time of the oldest event that Android returned; null if it returned none. */
  earliestEventMs: number | null;
}

export interface UsageStatsService {
  /** `endMs` is exclusive. Rejects when usage access is missing or the events are unreadable. */
  queryUsage(startMs: number, endMs: number): Promise<UsageQueryResult>;
}

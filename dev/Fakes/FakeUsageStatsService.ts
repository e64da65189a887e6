import type { UsageInterval } from '@Domain/Insights/deviceActivity';
import type { UsageQueryResult, UsageStatsService } from '@Services/UsageStats/UsageStatsService';
import { createStore } from 'zustand/vanilla';

import type { FakePermissionService } from './FakePermissionService';

interface UsageState {
  intervals: UsageInterval[];
  /** The time from which Android has events of any kind; null derives it from `intervals`. */
  historyStartMs: number | null;
}

export class FakeUsageStatsService implements UsageStatsService {
  readonly state = createStore<UsageState>(() => ({ intervals: [], historyStartMs: null }));
  readonly queriedRanges: { startMs: number; endMs: number }[] = [];
  /** When set, each query rejects with this error. */
  queryError: Error | null = null;

  constructor(private readonly permissions: FakePermissionService) {}

  queryUsage = (startMs: number, endMs: number): Promise<UsageQueryResult> => {
    this.queriedRanges.push({ startMs, endMs });
    if (!this.permissions.isGranted('usage')) {
      return Promise.reject(new Error('Usage access is not granted'));
    }
    if (this.queryError !== null) {
      return Promise.reject(this.queryError);
    }
    const { intervals, historyStartMs } = this.state.getState();
    const oldestMs = historyStartMs ?? intervals[0]?.startMs ?? Infinity;
    return Promise.resolve({
      intervals: this.listIntervals(startMs, endMs),
      earliestEventMs: oldestMs < endMs ? Math.max(oldestMs, startMs) : null,
    });
  };

  /** Returns the intervals clipped to the range, whether or not usage access is granted. */
  listIntervals(startMs: number, endMs: number): UsageInterval[] {
    return this.state
      .getState()
      .intervals.filter((interval) => interval.endMs > startMs && interval.startMs < endMs)
      .map((interval) => ({
        packageName: interval.packageName,
        startMs: Math.max(interval.startMs, startMs),
        endMs: Math.min(interval.endMs, endMs),
        countsAsOpen: interval.countsAsOpen && interval.startMs >= startMs,
      }));
  }

  addIntervals(addedIntervals: readonly UsageInterval[]): void {
    const intervals = [...this.state.getState().intervals, ...addedIntervals];
    intervals.sort((first, second) => first.startMs - second.startMs);
    this.state.setState({ intervals });
  }

  /** Adds an interval, or extends the one that it continues. */
  recordInterval(interval: UsageInterval): void {
    const { intervals } = this.state.getState();
    const continued = intervals.find(
      ({ packageName, endMs }) =>
        packageName === interval.packageName && endMs === interval.startMs,
    );
    if (continued === undefined || interval.countsAsOpen) {
      this.addIntervals([interval]);
      return;
    }
    const extended = { ...continued, endMs: interval.endMs };
    this.state.setState({
      intervals: intervals.map((item) => (item === continued ? extended : item)),
    });
  }

  /** Drops the events before `historyStartMs`, as Android does after a few days. */
  setHistoryStart(historyStartMs: number): void {
    this.state.setState({
      historyStartMs,
      intervals: this.listIntervals(historyStartMs, Infinity),
    });
  }
}

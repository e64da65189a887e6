import type {
  BlockPolicy,
  BlockTarget,
  ShortFormSurface,
  TargetStatus,
  TimerAlarm,
} from '@Domain/Blocker/blockPolicy';
import type { JournalEntry, JournalEvent } from '@Domain/Insights/deviceActivity';
import { getRemainingMs } from '@Domain/Time/instant';
import type { BlockEnforcer } from '@Services/BlockEnforcer/BlockEnforcer';
import type { DeviceClock } from '@Services/Clock/DeviceClock';

import { Emitter } from '../Emitter';
import { createPolicyClock, type TimeRange } from './activeWindow';
import { EMPTY_BLOCK_POLICY } from './emptyBlockPolicy';
import { type BlockDecision, coversTarget, evaluateBlockPolicy } from './evaluateBlockPolicy';

export interface AppInterval extends TimeRange {
  packageName: string;
}

export interface ShortFormInterval extends AppInterval {
  surface: ShortFormSurface;
}

export interface BlockEnforcerSnapshot {
  policy: BlockPolicy;
  hasConsent: boolean;
  journal: JournalEntry[];
  lastSequenceNumber: number;
  shortFormIntervals: ShortFormInterval[];
  announcements: TimerAlarm[];
}

/** Returns the foreground intervals that overlap a wall-clock range, including the open one. */
export type UsageSource = (startMs: number, endMs: number) => readonly AppInterval[];

function sumOverlapMs(intervals: readonly TimeRange[], range: TimeRange): number {
  return intervals.reduce(
    (totalMs, { startMs, endMs }) =>
      totalMs + Math.max(0, Math.min(endMs, range.endMs) - Math.max(startMs, range.startMs)),
    0,
  );
}

/** Stands in for the Kotlin services. Like them, it outlives the app's runtime. */
export class FakeBlockEnforcer implements BlockEnforcer {
  policy = EMPTY_BLOCK_POLICY;
  exemptPackageNames = ['app.evenhour.launcher', 'com.android.dialer', 'com.android.settings'];
  /** The timer alarms that have been announced, oldest first. */
  readonly announcements: TimerAlarm[] = [];

  private hasConsent = false;
  private journal: JournalEntry[] = [];
  private lastSequenceNumber = 0;
  private readonly shortFormIntervals: ShortFormInterval[] = [];
  private readonly alarms = new Emitter<TimerAlarm>();
  private readonly changes = new Emitter();

  readonly onTimerAlarm = this.alarms.subscribe;
  /** Fires with the notification that the native alarm would post. */
  readonly onAnnouncement = this.alarms.subscribe;
  /** Fires when the policy or the consent is set. */
  readonly onChange = this.changes.subscribe;

  constructor(
    private readonly clock: DeviceClock,
    private readonly listUsageIntervals: UsageSource,
  ) {
    clock.onChange(() => this.fireDueAlarm());
  }

  setPolicy(policy: BlockPolicy): Promise<void> {
    const previousPolicy = this.policy;
    this.policy = policy;
    const packageNames = [...policy.restrictedPackageNames].sort();
    if (packageNames.join() !== [...previousPolicy.restrictedPackageNames].sort().join()) {
      const { epochMs } = this.clock.getInstant();
      this.appendEvent({ type: 'restrictedAppsChanged', epochMs, packageNames });
    }
    // The app can notice the end of a session first; its alarm is still announced.
    this.fireIfDue(previousPolicy.timerAlarm);
    this.fireDueAlarm();
    this.changes.emit();
    return Promise.resolve();
  }

  getTargetStatuses(targets: BlockTarget[]): Promise<TargetStatus[]> {
    return Promise.resolve(
      targets.map((target) => {
        const { nextEvaluationInMs, ...status } = this.evaluateTarget(target);
        return status;
      }),
    );
  }

  listExemptPackageNames(): Promise<string[]> {
    return Promise.resolve(this.exemptPackageNames);
  }

  hasDetectionConsent(): boolean {
    return this.hasConsent;
  }

  setDetectionConsent(hasConsent: boolean): Promise<void> {
    this.hasConsent = hasConsent;
    this.changes.emit();
    return Promise.resolve();
  }

  readJournal(): Promise<JournalEntry[]> {
    return Promise.resolve([...this.journal]);
  }

  acknowledgeJournal(sequenceNumber: number): Promise<void> {
    this.journal = this.journal.filter((entry) => entry.sequenceNumber > sequenceNumber);
    return Promise.resolve();
  }

  getSnapshot(): BlockEnforcerSnapshot {
    return {
      policy: this.policy,
      hasConsent: this.hasConsent,
      journal: [...this.journal],
      lastSequenceNumber: this.lastSequenceNumber,
      shortFormIntervals: [...this.shortFormIntervals],
      announcements: [...this.announcements],
    };
  }

  restoreSnapshot(snapshot: BlockEnforcerSnapshot): void {
    Object.assign(this, snapshot);
    this.changes.emit();
  }

  /** Evaluates the policy only: the caller checks consent and the accessibility grant. */
  evaluateTarget(target: BlockTarget): BlockDecision {
    const clock = createPolicyClock(this.policy, this.clock.getInstant(), this.clock);
    // After the clock is moved forward, the anchored day's usage lies before the wall-clock day.
    const today = {
      startMs: clock.today.startMs + Math.min(0, clock.wallOffsetMs),
      endMs: clock.nowMs + Math.max(0, clock.wallOffsetMs),
    };
    return evaluateBlockPolicy(this.policy, target, {
      clock,
      exemptPackageNames: this.exemptPackageNames,
      getUsedTodayMs: (usedTarget) => sumOverlapMs(this.listIntervals(usedTarget, today), today),
    });
  }

  isSilenced(): boolean {
    const { silencedUntil } = this.policy;
    return silencedUntil !== null && getRemainingMs(silencedUntil, this.clock.getInstant()) > 0;
  }

  /** Runs on every clock change. Call it to fire an alarm that falls between two minute ticks. */
  fireDueAlarm(): void {
    this.fireIfDue(this.policy.timerAlarm);
  }

  recordBlockedOpen(packageName: string, epochMs = this.clock.getInstant().epochMs): void {
    this.appendEvent({ type: 'blockedOpen', epochMs, packageName });
  }

  recordShortFormInterval(interval: ShortFormInterval): void {
    const { packageName, startMs, endMs } = interval;
    this.shortFormIntervals.push(interval);
    this.appendEvent({ type: 'shortFormInterval', packageName, startMs, endMs });
  }

  appendEvent(event: JournalEvent): void {
    this.lastSequenceNumber += 1;
    this.journal.push({ ...event, sequenceNumber: this.lastSequenceNumber });
  }

  private listIntervals(target: BlockTarget, { startMs, endMs }: TimeRange): AppInterval[] {
    return target.type === 'app'
      ? this.listUsageIntervals(startMs, endMs).filter(
          ({ packageName }) => packageName === target.packageName,
        )
      : this.shortFormIntervals.filter(({ surface }) =>
          coversTarget(target, { type: 'shortForm', surface }),
        );
  }

  private fireIfDue(alarm: TimerAlarm | null): void {
    if (
      alarm === null ||
      getRemainingMs(alarm.deadline, this.clock.getInstant()) > 0 ||
      this.announcements.at(-1)?.deadline.epochMs === alarm.deadline.epochMs
    ) {
      return;
    }
    this.announcements.push(alarm);
    this.alarms.emit(alarm);
  }
}

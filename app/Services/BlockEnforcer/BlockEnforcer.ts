import type { BlockPolicy, BlockTarget, TargetStatus } from '@Domain/Blocker/blockPolicy';
import type { JournalEntry } from '@Domain/Insights/deviceActivity';
import type { Unsubscribe } from '@Services/unsubscribe';

/** The Kotlin services that block apps, silence notifications and end focus sessions. */
export interface BlockEnforcer {
  /** Stores the policy atomically and applies it at once. Calls take effect in call order. */
  setPolicy(policy: BlockPolicy): Promise<void>;
  /** Returns one status for each target, in the same order, under the last policy set. */
  getTargetStatuses(targets: BlockTarget[]): Promise<TargetStatus[]>;
  /** Lists the packages that are never blocked, such as the dialer and Settings. */
  listExemptPackageNames(): Promise<string[]>;
  hasDetectionConsent(): boolean;
  /** Withdrawing consent also turns the accessibility service off. */
  setDetectionConsent(hasConsent: boolean): Promise<void>;
  /** Returns the unacknowledged entries in sequence order. */
  readJournal(): Promise<JournalEntry[]>;
  /** Deletes the entries up to and including `sequenceNumber`. */
  acknowledgeJournal(sequenceNumber: number): Promise<void>;
  /** Fires when the policy's `timerAlarm` goes off while JavaScript is running. */
  onTimerAlarm(listener: () => void): Unsubscribe;
}

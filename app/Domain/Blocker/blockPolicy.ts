import type { TaskCategory } from '@Domain/Planner/category';
import type { Instant } from '@Domain/Time/instant';
import type { IsoDate } from '@Domain/Time/types';

export const BLOCK_POLICY_VERSION = 1;

export const SHORT_FORM_SURFACES = ['videoShorts', 'reels', 'any'] as const;

/** `videoShorts` is YouTube Shorts, `reels` is Instagram Reels, `any` is every known surface. */
export type ShortFormSurface = (typeof SHORT_FORM_SURFACES)[number];

export type BlockTarget =
  { type: 'app'; packageName: string } | { type: 'shortForm'; surface: ShortFormSurface };

/** End minutes are exclusive. A daily window with `endMinute <= startMinute` crosses midnight. */
export type ActiveWindow =
  | { type: 'always' }
  | { type: 'daily'; startMinute: number; endMinute: number }
  | { type: 'dated'; date: IsoDate; startMinute: number; endMinute: number }
  | { type: 'until'; deadline: Instant };

export type BlockReason = 'always' | 'schedule' | 'limit' | 'focusSession' | 'protectedTask';

export interface BlockPolicyEntry {
  target: BlockTarget;
  window: ActiveWindow;
  /** With null, the entry blocks throughout its window. */
  dailyLimitMinutes: number | null;
  reason: BlockReason;
  /** The protected task, or the task of the focus session, that the block screen names. */
  taskTitle: string | null;
}

export interface UpcomingTask {
  title: string;
  category: TaskCategory;
  date: IsoDate;
  startMinute: number;
  durationMinutes: number;
}

/** The native alarm that ends a focus session or a break, with its notification text. */
export interface TimerAlarm {
  deadline: Instant;
  title: string;
  body: string;
}

/** Everything that the Kotlin services need in order to block while JavaScript is not running. */
export interface BlockPolicy {
  version: typeof BLOCK_POLICY_VERSION;
  entries: BlockPolicyEntry[];
  pausedUntil: Instant | null;
  silencedUntil: Instant | null;
  timerAlarm: TimerAlarm | null;
  /**
   * Set in Strict Mode. Within the anchor's boot, the local date and minute are derived from the
   * anchor plus monotonic time, so that changing the wall clock resets no allowance.
   */
  clockAnchor: Instant | null;
  /** Packages whose foreground time counts as distraction. */
  restrictedPackageNames: string[];
  /** Planned tasks in start order. */
  upcomingTasks: UpcomingTask[];
}

export interface ActiveBlock {
  reason: BlockReason;
  /** When no entry blocks the target any more; null if that never happens. */
  unlockEpochMs: number | null;
  dailyLimitMinutes: number | null;
  taskTitle: string | null;
}

/** The enforcer's current view of one target. */
export interface TargetStatus {
  block: ActiveBlock | null;
  usedTodayMs: number;
  /** The smallest allowance left among the target's active limits; null if it has none. */
  remainingMs: number | null;
}

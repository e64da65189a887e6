import type {
  ActiveBlock,
  BlockPolicy,
  BlockPolicyEntry,
  BlockReason,
  BlockTarget,
  TargetStatus,
} from '@Domain/Blocker/blockPolicy';
import { MS_PER_DAY, MS_PER_MINUTE } from '@Domain/Time/units';

import { findCurrentOrNextRange, type PolicyClock } from './activeWindow';

// The twin of PolicyEvaluator.kt in modules/core. Both pass the cases in contracts/.

const LIMIT_WARNING_LEAD_MS = 5 * MS_PER_MINUTE;
/** Longer than the 14 days for which dated windows are expanded. */
const UNLOCK_HORIZON_MS = 16 * MS_PER_DAY;
const REASON_PRIORITY: BlockReason[] = [
  'focusSession',
  'protectedTask',
  'always',
  'limit',
  'schedule',
];

export interface EvaluationContext {
  clock: PolicyClock;
  exemptPackageNames: readonly string[];
  getUsedTodayMs(target: BlockTarget): number;
}

export interface BlockDecision extends TargetStatus {
  /** The delay until the decision can change while the target stays in use; null if it cannot. */
  nextEvaluationInMs: number | null;
}

export function coversTarget(entryTarget: BlockTarget, target: BlockTarget): boolean {
  return entryTarget.type === 'app'
    ? target.type === 'app' && target.packageName === entryTarget.packageName
    : target.type === 'shortForm' && ['any', target.surface].includes(entryTarget.surface);
}

function getAllowanceMs(entry: BlockPolicyEntry, context: EvaluationContext): number | null {
  return entry.dailyLimitMinutes === null
    ? null
    : Math.max(0, entry.dailyLimitMinutes * MS_PER_MINUTE - context.getUsedTodayMs(entry.target));
}

/** Returns the end of the period in which `entry` blocks, or `timeMs` if it does not block then. */
function findBlockEndMs(
  entry: BlockPolicyEntry,
  timeMs: number,
  context: EvaluationContext,
): number {
  const range = findCurrentOrNextRange(entry.window, timeMs, context.clock);
  const allowanceMs = getAllowanceMs(entry, context);
  if (range === null || range.startMs > timeMs || (allowanceMs ?? 0) > 0) {
    return timeMs;
  }
  return allowanceMs === null ? range.endMs : Math.min(range.endMs, context.clock.today.endMs);
}

function findUnlockEpochMs(entries: BlockPolicyEntry[], context: EvaluationContext): number | null {
  const { nowMs, wallOffsetMs } = context.clock;
  let timeMs = nowMs;
  while (timeMs - nowMs < UNLOCK_HORIZON_MS) {
    const endMs = Math.max(...entries.map((entry) => findBlockEndMs(entry, timeMs, context)));
    if (endMs <= timeMs) {
      return timeMs + wallOffsetMs;
    }
    timeMs = endMs;
  }
  return null;
}

function findBlock(entries: BlockPolicyEntry[], context: EvaluationContext): ActiveBlock | null {
  const { nowMs } = context.clock;
  const [entry] = entries
    .filter((candidate) => findBlockEndMs(candidate, nowMs, context) > nowMs)
    .sort((a, b) => REASON_PRIORITY.indexOf(a.reason) - REASON_PRIORITY.indexOf(b.reason));
  if (entry === undefined) {
    return null;
  }
  const { reason, dailyLimitMinutes, taskTitle } = entry;
  const unlockEpochMs = findUnlockEpochMs(entries, context);
  return { reason, unlockEpochMs, dailyLimitMinutes, taskTitle };
}

function findMinimum(values: number[]): number | null {
  const minimum = Math.min(...values);
  return minimum === Infinity ? null : minimum;
}

export function evaluateBlockPolicy(
  policy: BlockPolicy,
  target: BlockTarget,
  context: EvaluationContext,
): BlockDecision {
  const { clock } = context;
  const { nowMs } = clock;
  const isExempt = target.type === 'app' && context.exemptPackageNames.includes(target.packageName);
  const entries = policy.entries.filter((entry) => !isExempt && coversTarget(entry.target, target));
  const pauseEndMs = policy.pausedUntil ? clock.resolveDeadline(policy.pausedUntil) : nowMs;

  const allowancesMs: number[] = [];
  const boundariesMs: number[] = [];
  for (const entry of entries) {
    const range = findCurrentOrNextRange(entry.window, nowMs, clock);
    if (range === null) {
      continue;
    }
    boundariesMs.push(range.startMs, range.endMs);
    const allowanceMs = range.startMs <= nowMs ? getAllowanceMs(entry, context) : null;
    if (allowanceMs !== null) {
      const limitMs = nowMs + allowanceMs;
      allowancesMs.push(allowanceMs);
      boundariesMs.push(limitMs - LIMIT_WARNING_LEAD_MS, limitMs, clock.today.endMs);
    }
  }

  const isPaused = pauseEndMs > nowMs;
  const delaysMs = (isPaused ? [pauseEndMs] : boundariesMs).map((timeMs) => timeMs - nowMs);
  return {
    block: isPaused ? null : findBlock(entries, context),
    usedTodayMs: context.getUsedTodayMs(target),
    remainingMs: findMinimum(allowancesMs),
    nextEvaluationInMs: findMinimum(delaysMs.filter((delayMs) => delayMs > 0)),
  };
}

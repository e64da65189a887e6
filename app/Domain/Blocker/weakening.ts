import { getEndMinute, isInProgress } from '@Domain/Planner/task';
import type { LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_DAY } from '@Domain/Time/units';

import type { BlockTarget } from './blockPolicy';
import {
  type BlockProfile,
  listProfiles,
  listProfileTargets,
  resolveProfile,
} from './blockProfile';
import { type BlockRule, getRuleWindow, type RuleWindow } from './blockRule';
import { coversTargets } from './blockTarget';
import { isProtectedTask, type PolicyTask, type ProtectedTask } from './protectedTask';

/** The stored rules and profiles, before the change. */
export interface BlockConfiguration {
  rules: readonly BlockRule[];
  profiles: readonly BlockProfile[];
}

function getMinutesUntil(fromMinute: number, toMinute: number): number {
  return (toMinute - fromMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

function getWindowSpan(window: RuleWindow): { startMinute: number; minuteCount: number } {
  if (window.type === 'always') {
    return { startMinute: 0, minuteCount: MINUTES_PER_DAY };
  }
  const { startMinute, endMinute } = window;
  return { startMinute, minuteCount: getMinutesUntil(startMinute, endMinute) || MINUTES_PER_DAY };
}

function containsWindow(outerWindow: RuleWindow, innerWindow: RuleWindow): boolean {
  const outer = getWindowSpan(outerWindow);
  const inner = getWindowSpan(innerWindow);
  const innerEndOffset = getMinutesUntil(outer.startMinute, inner.startMinute) + inner.minuteCount;
  return outer.minuteCount === MINUTES_PER_DAY || innerEndOffset <= outer.minuteCount;
}

/** Returns whether `next` blocks, outside profiles, whenever `previous` does. */
function coversRule(next: BlockRule | null, previous: BlockRule): boolean {
  const previousWindow = getRuleWindow(previous);
  if (previousWindow === null) {
    return true;
  }
  const nextWindow = next && getRuleWindow(next);
  return (
    next !== null &&
    nextWindow !== null &&
    containsWindow(nextWindow, previousWindow) &&
    coversTargets([next.target], [previous.target]) &&
    (next.dailyLimitMinutes ?? 0) <= (previous.dailyLimitMinutes ?? 0)
  );
}

/** `next` is null for a deletion. */
export function isRuleWeakened(
  previous: BlockRule,
  next: BlockRule | null,
  { rules, profiles }: BlockConfiguration,
): boolean {
  const otherRules = rules.filter(({ id }) => id !== previous.id);
  const nextRules = next === null ? otherRules : [...otherRules, next];
  const isCoveredInProfile = (profile: BlockProfile): boolean =>
    coversTargets(listProfileTargets(profile, nextRules), listProfileTargets(profile, rules));
  return !coversRule(next, previous) || !listProfiles(profiles).every(isCoveredInProfile);
}

/** `next` is null for a deletion. */
export function isProfileWeakened(
  previous: BlockProfile,
  next: BlockProfile | null,
  { rules }: BlockConfiguration,
): boolean {
  return (
    next === null ||
    (previous.silenceNotifications && !next.silenceNotifications) ||
    !coversTargets(listProfileTargets(next, rules), listProfileTargets(previous, rules))
  );
}

/** Returns whether a protected task in progress loses a target, or any of its remaining time. */
export function isTaskProtectionWeakened(
  previousTasks: readonly PolicyTask[],
  nextTasks: readonly PolicyTask[],
  { rules, profiles }: BlockConfiguration,
  now: LocalTime,
): boolean {
  const listTargets = (task: ProtectedTask): BlockTarget[] =>
    listProfileTargets(resolveProfile(profiles, task.blockProfileId), rules);
  const listInProgress = (tasks: readonly PolicyTask[]): ProtectedTask[] =>
    tasks
      .filter(isProtectedTask)
      .filter((task) => task.date === now.date && isInProgress(task, now.minute));

  const nextInProgress = listInProgress(nextTasks);
  return listInProgress(previousTasks).some((previous) => {
    const replacements = nextInProgress.filter(
      (next) => getEndMinute(next) >= getEndMinute(previous),
    );
    return !coversTargets(replacements.flatMap(listTargets), listTargets(previous));
  });
}

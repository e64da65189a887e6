import type { ActiveSession } from '@Domain/Focus/activeSession';
import { type FocusPhase, getActiveSession, getPhaseTimer } from '@Domain/Focus/focusPhase';
import { getEndMinute } from '@Domain/Planner/task';
import { addDays } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate } from '@Domain/Time/types';

import type { BlockerState } from './blockerState';
import {
  type ActiveWindow,
  BLOCK_POLICY_VERSION,
  type BlockPolicy,
  type BlockPolicyEntry,
  type BlockReason,
  type BlockTarget,
  type TimerAlarm,
  type UpcomingTask,
} from './blockPolicy';
import { listProfileTargets, resolveProfile } from './blockProfile';
import { type BlockRule, getRuleWindow, listRestrictedPackageNames } from './blockRule';
import { isProtectedTask, type PolicyTask } from './protectedTask';
import type { BlockConfiguration } from './weakening';

const POLICY_DAYS_AHEAD = 14;
const MAX_UPCOMING_TASK_COUNT = 50;

export interface BlockPolicySource extends BlockConfiguration {
  blockerState: BlockerState;
  focusPhase: FocusPhase;
  /** The task instances of `getPolicyDateRange`, in start order. */
  tasks: readonly PolicyTask[];
}

export function getPolicyDateRange(today: IsoDate): DateRange {
  return { startDate: today, endDate: addDays(today, POLICY_DAYS_AHEAD) };
}

function buildRuleEntries(rule: BlockRule): BlockPolicyEntry[] {
  const window = getRuleWindow(rule);
  if (window === null) {
    return [];
  }
  const { target, dailyLimitMinutes } = rule;
  const outrightReason = window.type === 'daily' ? 'schedule' : 'always';
  const reason = dailyLimitMinutes === null ? outrightReason : 'limit';
  return [{ target, window, dailyLimitMinutes, reason, taskTitle: null }];
}

function buildOutrightEntries(
  targets: readonly BlockTarget[],
  window: ActiveWindow,
  reason: BlockReason,
  taskTitle: string | null,
): BlockPolicyEntry[] {
  return targets.map((target) => ({ target, window, dailyLimitMinutes: null, reason, taskTitle }));
}

function buildSessionEntries(
  { rules, profiles }: BlockConfiguration,
  session: ActiveSession | null,
): BlockPolicyEntry[] {
  if (!session?.timer.deadline) {
    return [];
  }
  return buildOutrightEntries(
    listProfileTargets(resolveProfile(profiles, session.blockProfileId), rules),
    { type: 'until', deadline: session.timer.deadline },
    'focusSession',
    session.task?.title ?? null,
  );
}

function buildTaskEntries({ rules, profiles, tasks }: BlockPolicySource): BlockPolicyEntry[] {
  const targetsByProfileId = new Map<string, BlockTarget[]>();
  return tasks.filter(isProtectedTask).flatMap((task) => {
    const { blockProfileId, title, date, startMinute } = task;
    const targets =
      targetsByProfileId.get(blockProfileId) ??
      listProfileTargets(resolveProfile(profiles, blockProfileId), rules);
    targetsByProfileId.set(blockProfileId, targets);
    const window = { type: 'dated', date, startMinute, endMinute: getEndMinute(task) } as const;
    return buildOutrightEntries(targets, window, 'protectedTask', title);
  });
}

function buildTimerAlarm(phase: FocusPhase): TimerAlarm | null {
  if (!('timer' in phase) || phase.timer.deadline === null) {
    return null;
  }
  const { deadline } = phase.timer;
  return phase.type === 'session'
    ? {
        deadline,
        title: 'Session complete',
        body: `You focused for ${phase.plannedMinutes} minutes.`,
      }
    : { deadline, title: 'Break is over', body: 'Start another session when you are ready.' };
}

function listUpcomingTasks(tasks: readonly PolicyTask[]): UpcomingTask[] {
  return tasks
    .filter(({ status }) => status === 'planned')
    .slice(0, MAX_UPCOMING_TASK_COUNT)
    .map(({ title, category, date, startMinute, durationMinutes }) => ({
      title,
      category,
      date,
      startMinute,
      durationMinutes,
    }));
}

/** The result does not depend on the time of day, so it changes only when its source does. */
export function buildBlockPolicy(source: BlockPolicySource): BlockPolicy {
  const { rules, profiles, blockerState, focusPhase, tasks } = source;
  const session = getActiveSession(focusPhase);
  const isSilencing =
    session !== null && resolveProfile(profiles, session.blockProfileId).silenceNotifications;

  return {
    version: BLOCK_POLICY_VERSION,
    entries: [
      ...buildSessionEntries(source, session),
      ...buildTaskEntries(source),
      ...rules.flatMap(buildRuleEntries),
    ],
    pausedUntil: blockerState.pausedUntil,
    silencedUntil: isSilencing ? session.timer.deadline : null,
    timerAlarm: buildTimerAlarm(focusPhase),
    clockAnchor: blockerState.clockAnchor,
    restrictedPackageNames: listRestrictedPackageNames(rules),
    upcomingTasks: listUpcomingTasks(tasks),
  };
}

/**
 * Returns whether two sources, compared by reference, give the same policy. A focus phase affects
 * the policy only while its timer runs, and each run has its own deadline object.
 */
export function isSamePolicySource(first: BlockPolicySource, second: BlockPolicySource): boolean {
  return (
    first.rules === second.rules &&
    first.profiles === second.profiles &&
    first.blockerState === second.blockerState &&
    getPhaseTimer(first.focusPhase)?.deadline === getPhaseTimer(second.focusPhase)?.deadline &&
    first.tasks.length === second.tasks.length &&
    first.tasks.every((task, index) => task === second.tasks[index])
  );
}

import type { ActiveSession } from '@Domain/Focus/activeSession';
import { type FocusPhase, getActiveSession } from '@Domain/Focus/focusPhase';
import { addDays } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate } from '@Domain/Time/types';

import type { BlockerState } from './blockerState';
import {
  type ActiveWindow,
  BLOCK_POLICY_VERSION,
  type BlockPolicy,
  type BlockPolicyEntry,
  type BlockReason,
  type TimerAlarm,
  type UpcomingTask,
} from './blockPolicy';
import { listProfileTargets, resolveProfile } from './blockProfile';
import { type BlockRule, getRuleWindow, listRestrictedPackageNames } from './blockRule';
import { isProtectedTask, type PolicyTask, type ProtectedTask } from './protectedTask';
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

function buildProfileEntries(
  { rules, profiles }: BlockConfiguration,
  profileId: string,
  entry: { window: ActiveWindow; reason: BlockReason; taskTitle: string | null },
): BlockPolicyEntry[] {
  return listProfileTargets(resolveProfile(profiles, profileId), rules).map((target) => ({
    target,
    dailyLimitMinutes: null,
    ...entry,
  }));
}

function buildSessionEntries(
  configuration: BlockConfiguration,
  session: ActiveSession | null,
): BlockPolicyEntry[] {
  if (!session?.timer.deadline) {
    return [];
  }
  return buildProfileEntries(configuration, session.blockProfileId, {
    window: { type: 'until', deadline: session.timer.deadline },
    reason: 'focusSession',
    taskTitle: session.task?.title ?? null,
  });
}

function buildTaskEntries(
  configuration: BlockConfiguration,
  { blockProfileId, title, date, startMinute, durationMinutes }: ProtectedTask,
): BlockPolicyEntry[] {
  return buildProfileEntries(configuration, blockProfileId, {
    window: { type: 'dated', date, startMinute, endMinute: startMinute + durationMinutes },
    reason: 'protectedTask',
    taskTitle: title,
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
      ...tasks.filter(isProtectedTask).flatMap((task) => buildTaskEntries(source, task)),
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

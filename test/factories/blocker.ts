import type { BlockTarget } from '@Domain/Blocker/blockPolicy';
import type { BlockProfile } from '@Domain/Blocker/blockProfile';
import { type BlockRule, createOutrightRule } from '@Domain/Blocker/blockRule';
import type { PolicyTask } from '@Domain/Blocker/protectedTask';
import type { SessionOptions } from '@Domain/Focus/activeSession';
import type { TaskInput } from '@Domain/Planner/task';

export const VIDEO_APP = { type: 'app', packageName: 'com.example.video' } satisfies BlockTarget;
export const CHAT_APP = { type: 'app', packageName: 'com.example.chat' } satisfies BlockTarget;

export function buildRule(overrides: Partial<BlockRule> = {}): BlockRule {
  return { ...createOutrightRule('video-rule', VIDEO_APP, 'always'), ...overrides };
}

export function buildScheduleRule(scheduleStart: number, scheduleEnd: number): BlockRule {
  return buildRule({ activeDuring: 'schedule', scheduleStart, scheduleEnd });
}

export function buildProfile(overrides: Partial<BlockProfile> = {}): BlockProfile {
  return {
    id: 'deep-work',
    name: 'Deep work',
    ruleIds: ['video-rule'],
    silenceNotifications: true,
    ...overrides,
  };
}

export function buildSessionOptions(overrides: Partial<SessionOptions> = {}): SessionOptions {
  return { plannedMinutes: 25, blockProfileId: 'default', task: null, ...overrides };
}

/** A protected task from 10:00 to 11:00 on the fake clock's first day. */
export function buildProtectedTask(overrides: Partial<PolicyTask> = {}): PolicyTask {
  return {
    title: 'Write chapter 4',
    category: 'FOCUS',
    date: '2027-01-12',
    startMinute: 600,
    durationMinutes: 60,
    status: 'planned',
    blockProfileId: 'default',
    ...overrides,
  };
}

export function buildProtectedTaskInput(overrides: Partial<TaskInput> = {}): TaskInput {
  const { status, ...task } = buildProtectedTask();
  return { ...task, repeatWeekdays: [], reminderOffsetMinutes: null, notes: '', ...overrides };
}

import type { BlockTarget } from '@Domain/Blocker/blockPolicy';
import type { BlockProfile } from '@Domain/Blocker/blockProfile';
import { type BlockRule, createOutrightRule } from '@Domain/Blocker/blockRule';
import type { SessionOptions } from '@Domain/Focus/activeSession';
import type { Task } from '@Domain/Planner/task';

import { buildTask } from './task';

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

/** A protected task from 10:00 to 11:00 on the date on which the fake clock starts. */
export function buildProtectedTask(overrides: Partial<Task> = {}): Task {
  return buildTask({
    title: 'Write chapter 4',
    category: 'FOCUS',
    startMinute: 600,
    blockProfileId: 'default',
    ...overrides,
  });
}

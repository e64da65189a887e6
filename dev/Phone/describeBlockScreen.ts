import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { BlockScreen } from '@dev/Fakes/FakeForeground';
import type { ActiveBlock, BlockReason, UpcomingTask } from '@Domain/Blocker/blockPolicy';
import { getDaysBetween } from '@Domain/Time/isoDate';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { createTimeFormatter } from '@Utils/createTimeFormatter';
import { formatMinutes } from '@Utils/formatDuration';

export interface BlockScreenText {
  title: string;
  reason: string;
  unlock: string;
  nextTask: (UpcomingTask & { startText: string }) | null;
}

const TITLE_ENDINGS: Record<BlockReason, string> = {
  limit: 'is done for today',
  always: 'is blocked',
  schedule: 'is off for now',
  focusSession: 'can wait',
  protectedTask: 'can wait',
};

const SURFACE_NAMES = { videoShorts: 'YouTube Shorts', reels: 'Instagram Reels', any: 'TikTok' };

function describeReason({ reason, dailyLimitMinutes, taskTitle }: ActiveBlock): string {
  switch (reason) {
    case 'limit':
      return `You have used your ${dailyLimitMinutes}-minute limit.`;
    case 'always':
      return 'You chose to keep it blocked.';
    case 'schedule':
      return 'You scheduled this time without it.';
    case 'focusSession':
      return taskTitle ? `You are focusing on ${taskTitle}.` : 'You are in a focus session.';
    case 'protectedTask':
      return `This time is for ${taskTitle}.`;
  }
}

function describeUnlock({ unlockEpochMs }: ActiveBlock, nowMs: number): string {
  if (unlockEpochMs === null) {
    return 'It stays blocked until you change the rule.';
  }
  const remainingMinutes = Math.max(1, Math.ceil((unlockEpochMs - nowMs) / MS_PER_MINUTE));
  return `It unlocks in ${formatMinutes(remainingMinutes)}.`;
}

function describeNextTask({ blockEnforcer, clock }: FakeDevice): BlockScreenText['nextTask'] {
  const nowMs = clock.getEpochMs();
  const task = blockEnforcer.policy.upcomingTasks.find(
    ({ date, startMinute }) => clock.toEpochMs(date, startMinute) > nowMs,
  );
  if (task === undefined) {
    return null;
  }
  const formatter = createTimeFormatter(clock.getFormatSettings());
  const dayCount = getDaysBetween(clock.toLocalTime(nowMs).date, task.date);
  const dayText = ['', 'tomorrow '][dayCount] ?? `on ${formatter.formatDate(task.date, 'short')} `;
  return { ...task, startText: `${dayText}at ${formatter.formatTime(task.startMinute)}` };
}

/** Returns the text that the native block activity shows for the same decision. */
export function describeBlockScreen(device: FakeDevice, screen: BlockScreen): BlockScreenText {
  const { app, target, block } = screen;
  const name = target.type === 'app' ? app.label : SURFACE_NAMES[target.surface];
  return {
    title: `${name} ${TITLE_ENDINGS[block.reason]}`,
    reason: describeReason(block),
    unlock: describeUnlock(block, device.clock.getEpochMs()),
    nextTask: describeNextTask(device),
  };
}

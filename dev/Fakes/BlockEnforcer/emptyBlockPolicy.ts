import { BLOCK_POLICY_VERSION, type BlockPolicy } from '@Domain/Blocker/blockPolicy';

export const EMPTY_BLOCK_POLICY: BlockPolicy = {
  version: BLOCK_POLICY_VERSION,
  entries: [],
  pausedUntil: null,
  silencedUntil: null,
  timerAlarm: null,
  clockAnchor: null,
  restrictedPackageNames: [],
  upcomingTasks: [],
};

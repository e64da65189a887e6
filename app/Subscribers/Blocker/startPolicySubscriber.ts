import {
  type BlockPolicySource,
  buildBlockPolicy,
  getPolicyDateRange,
  isSamePolicySource,
} from '@Domain/Blocker/buildBlockPolicy';
import type { IsoDate } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

/** Sends the block policy at start, after each change of its sources, and on each new day. */
export function startPolicySubscriber({ services, stores }: AppRuntime): Unsubscribe[] {
  const { blockRules, blockProfiles, blocker, focus, tasks, clock, policyRevision } = stores;
  let sentSource: BlockPolicySource | null = null;
  /** Null after a failed send, so that the next clock change retries it. */
  let sentDate: IsoDate | null = null;

  const sendPolicy = createSerialTask('Block policy update', async () => {
    sentDate = null;
    const { date } = blocker.getTrustedLocalTime();
    const source = {
      rules: blockRules.getState(),
      profiles: blockProfiles.getState(),
      blockerState: blocker.getState(),
      focusPhase: focus.getState(),
      tasks: tasks.getTasksInRange(getPolicyDateRange(date)),
    };
    if (sentSource === null || !isSamePolicySource(source, sentSource)) {
      await services.blockEnforcer.setPolicy(buildBlockPolicy(source));
      sentSource = source;
      policyRevision.setState((revision) => revision + 1);
    }
    sentDate = date;
  });

  async function sendPolicyIfStale(): Promise<void> {
    if (blocker.getTrustedLocalTime().date !== sentDate) {
      await sendPolicy();
    }
  }
  void sendPolicy();

  return [
    ...[blockRules, blockProfiles, blocker, focus, tasks].map((store) =>
      store.subscribe(sendPolicy),
    ),
    clock.subscribe(sendPolicyIfStale),
    services.backgroundTask.onRun(sendPolicyIfStale),
  ];
}

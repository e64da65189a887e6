import { buildBlockPolicy, getPolicyDateRange } from '@Domain/Blocker/buildBlockPolicy';
import type { IsoDate } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

/** Sends the block policy at start, after each change of its sources, and on each new day. */
export function startPolicySubscriber({ services, stores }: AppRuntime): Unsubscribe[] {
  const { blockRules, blockProfiles, blocker, focus, tasks, clock, policyRevision } = stores;
  let sentPolicyJson: string | null = null;
  /** Null after a failed send, so that the next clock change retries it. */
  let sentDate: IsoDate | null = null;

  const sendPolicy = createSerialTask('Block policy update', async () => {
    sentDate = null;
    const { date } = blocker.getTrustedLocalTime();
    const policy = buildBlockPolicy({
      rules: blockRules.getState(),
      profiles: blockProfiles.getState(),
      blockerState: blocker.getState(),
      focusPhase: focus.getState(),
      tasks: tasks.getTasksInRange(getPolicyDateRange(date)),
    });
    const policyJson = JSON.stringify(policy);
    if (policyJson !== sentPolicyJson) {
      await services.blockEnforcer.setPolicy(policy);
      sentPolicyJson = policyJson;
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

import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { BlockTarget, TargetStatus } from '@Domain/Blocker/blockPolicy';
import { getTargetKey } from '@Domain/Blocker/blockTarget';
import { createSerialTask } from '@Subscribers/createSerialTask';
import { useEffect, useState } from 'react';

/** Statuses by `getTargetKey`. A target is absent until its status has been read. */
export type TargetStatuses = ReadonlyMap<string, TargetStatus>;

const NO_STATUSES: TargetStatuses = new Map();

/**
 * Reads the enforcer's view of `targets`, which must be memoized. It is read again after each
 * policy or permission change, on resume, and each minute in the foreground.
 */
export function useTargetStatuses(targets: readonly BlockTarget[]): TargetStatuses {
  const { blockEnforcer, lifecycle } = useServices();
  const { policyRevision, clock, permissions } = useStores();
  const [statuses, setStatuses] = useState(NO_STATUSES);

  useEffect(() => {
    let isCurrent = true;
    let shownJson: string | null = null;
    const readStatuses = createSerialTask('Target status read', async () => {
      const results = await blockEnforcer.getTargetStatuses([...targets]);
      const entries = targets.flatMap((target, index) =>
        results[index] ? [[getTargetKey(target), results[index]] as const] : [],
      );
      const json = JSON.stringify(entries);
      if (isCurrent && json !== shownJson) {
        shownJson = json;
        setStatuses(new Map(entries));
      }
    });
    void readStatuses();
    const subscriptions = [
      policyRevision.subscribe(readStatuses),
      permissions.subscribe(readStatuses),
      lifecycle.onResume(readStatuses),
      clock.subscribe(() => lifecycle.isInForeground() && readStatuses()),
    ];
    return () => {
      isCurrent = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [targets, blockEnforcer, lifecycle, policyRevision, clock, permissions]);

  return statuses;
}

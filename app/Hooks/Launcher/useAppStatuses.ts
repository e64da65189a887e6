import type { BlockTarget, TargetStatus } from '@Domain/Blocker/blockPolicy';
import { dedupeTargets, getTargetKey } from '@Domain/Blocker/blockTarget';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useTargetStatuses } from '@Hooks/Blocker/useTargetStatuses';
import { useCallback, useMemo } from 'react';

function toTarget({ packageName }: { packageName: string }): BlockTarget {
  return { type: 'app', packageName };
}

/** Returns a function that gives the enforcer's status of one of `apps`, which must be memoized. */
export function useAppStatuses(
  apps: readonly { packageName: string }[],
): (app: { packageName: string }) => TargetStatus | undefined {
  const statuses = useTargetStatuses(useMemo(() => dedupeTargets(apps.map(toTarget)), [apps]));
  const isBlockingOff = useIsPermissionMissing('accessibility');

  return useCallback(
    (app) => {
      const status = statuses.get(getTargetKey(toTarget(app)));
      // Without detection the app would open, so it is not blocked. A reached limit is still true.
      const isUnenforced = isBlockingOff && status?.block?.reason !== 'limit';
      return status && isUnenforced ? { ...status, block: null } : status;
    },
    [statuses, isBlockingOff],
  );
}

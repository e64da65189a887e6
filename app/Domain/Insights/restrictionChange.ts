import * as v from 'valibot';

import type { AppInterval } from './distraction';
import type { TimeRange } from './timeRange';

export const restrictionChangeSchema = v.object({
  epochMs: v.number(),
  packageNames: v.array(v.string()),
});

/** The apps that are blocked or limited from `epochMs` until the next change. */
export type RestrictionChange = v.InferOutput<typeof restrictionChangeSchema>;

/**
 * Reduces `changes`, which are in journal order, to those that apply within `range`, in time order.
 * A change replaces each earlier entry that is not older: that entry is a repeat, or was recorded
 * before the clock was set back.
 */
export function compactRestrictionChanges(
  changes: readonly RestrictionChange[],
  range: TimeRange,
): RestrictionChange[] {
  let compacted: RestrictionChange[] = [];
  for (const change of changes) {
    const epochMs = Math.min(change.epochMs, range.endMs);
    const earlierChanges =
      epochMs <= range.startMs ? [] : compacted.filter((earlier) => earlier.epochMs < epochMs);
    compacted = [...earlierChanges, { epochMs, packageNames: change.packageNames }];
  }
  return compacted;
}

/** Returns the parts of `intervals` during which their app was restricted. */
export function listRestrictedIntervals(
  intervals: readonly AppInterval[],
  changes: readonly RestrictionChange[],
): AppInterval[] {
  return changes.flatMap(({ epochMs, packageNames }, index) => {
    const nextEpochMs = changes[index + 1]?.epochMs ?? Infinity;
    return intervals
      .filter(({ packageName }) => packageNames.includes(packageName))
      .map(({ packageName, startMs, endMs }) => ({
        packageName,
        startMs: Math.max(startMs, epochMs),
        endMs: Math.min(endMs, nextEpochMs),
      }))
      .filter(({ startMs, endMs }) => startMs < endMs);
  });
}

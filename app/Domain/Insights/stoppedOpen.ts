import * as v from 'valibot';

const openEntries = { packageName: v.string(), epochMs: v.number() };

export const stoppedOpenSchema = v.variant('type', [
  v.object({ ...openEntries, type: v.literal('blockedOpen'), sequenceNumber: v.number() }),
  v.object({ ...openEntries, type: v.literal('dismissedOpen') }),
]);

/** An attempt to open an app that the blocker refused, or that the user dropped at a launch delay. */
export type StoppedOpen = v.InferOutput<typeof stoppedOpenSchema>;

export type BlockedOpen = Extract<StoppedOpen, { type: 'blockedOpen' }>;

export interface StoppedOpenCounts {
  blockedCount: number;
  dismissedCount: number;
}

/** The time is part of the key because the journal's numbers can restart. */
function getEntryKey({ sequenceNumber, epochMs }: BlockedOpen): string {
  return `${sequenceNumber}@${epochMs}`;
}

/** Appends the journal entries that `opens` does not hold yet. */
export function addBlockedOpens(
  opens: readonly StoppedOpen[],
  entries: readonly BlockedOpen[],
): StoppedOpen[] {
  const storedKeys = new Set(opens.filter((open) => open.type === 'blockedOpen').map(getEntryKey));
  return [...opens, ...entries.filter((entry) => !storedKeys.has(getEntryKey(entry)))];
}

export function countStoppedOpens(opens: readonly StoppedOpen[]): StoppedOpenCounts {
  const blockedCount = opens.filter(({ type }) => type === 'blockedOpen').length;
  return { blockedCount, dismissedCount: opens.length - blockedCount };
}

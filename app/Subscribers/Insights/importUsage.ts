import { clamp } from '@Domain/Common/clamp';
import {
  compactRestrictionChanges,
  listRestrictedIntervals,
} from '@Domain/Insights/restrictionChange';
import { getHour } from '@Domain/Insights/usageDay';
import { getMsBetween } from '@Domain/Time/instant';
import { MS_PER_DAY } from '@Domain/Time/units';
import type { AppRuntime } from '@Subscribers/AppRuntime';

/** Longer than Android keeps usage events. */
const MAX_IMPORT_RANGE_MS = 14 * MS_PER_DAY;

/** Each step is idempotent, so an import that fails before the acknowledgement can be repeated. */
export async function importJournal({ services, stores }: AppRuntime): Promise<void> {
  const { usage } = stores;
  const entries = await services.blockEnforcer.readJournal();
  const nowMs = services.clock.getInstant().epochMs;

  const storedChanges = usage.restrictionChanges.getState();
  const changes = compactRestrictionChanges(
    [...storedChanges, ...entries.filter((entry) => entry.type === 'restrictedAppsChanged')],
    { startMs: nowMs - MAX_IMPORT_RANGE_MS, endMs: nowMs },
  );
  if (JSON.stringify(changes) !== JSON.stringify(storedChanges)) {
    usage.restrictionChanges.save(changes);
  }
  usage.addDistractions(entries.filter((entry) => entry.type === 'shortFormInterval'));
  usage.addBlockedOpens(entries.filter((entry) => entry.type === 'blockedOpen'));

  const lastEntry = entries.at(-1);
  if (lastEntry !== undefined) {
    await services.blockEnforcer.acknowledgeJournal(lastEntry.sequenceNumber);
  }
}

/** Adds the usage since the previous import. Stored usage is never replaced. */
export async function importUsage({ services, stores }: AppRuntime): Promise<void> {
  const { usage, installedApps } = stores;
  const now = services.clock.getInstant();
  const importedUntil = usage.getImportedUntil();
  // The length of the range is monotonic time, so a change of the clock does not repeat a range.
  const rangeMs = importedUntil === null ? Infinity : getMsBetween(importedUntil, now);
  const startMs = now.epochMs - clamp(rangeMs, 0, MAX_IMPORT_RANGE_MS);

  const { intervals, earliestEventMs } = await services.usageStats.queryUsage(startMs, now.epochMs);

  const { date, minute } = services.clock.toLocalTime(now.epochMs);
  const isHourCovered = (usage.days.read(date)[0]?.hourlyMs[getHour(minute)] ?? null) !== null;
  const isUpToDate = rangeMs >= 0 && isHourCovered && intervals.length === 0;
  const wasRestored = usage.getImportedUntil() !== importedUntil;
  if (earliestEventMs === null || isUpToDate || wasRestored) {
    return;
  }

  const { appsByPackage } = installedApps.getState();
  usage.addDistractions(listRestrictedIntervals(intervals, usage.restrictionChanges.getState()));
  usage.addUsage(
    {
      intervals,
      coveredRange: { startMs: Math.max(startMs, earliestEventMs), endMs: now.epochMs },
      getLabel: (packageName) => appsByPackage.get(packageName)?.displayLabel ?? null,
    },
    now,
  );
}

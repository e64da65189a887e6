import { groupBy } from '@Domain/Common/collections';
import {
  type AppInterval,
  buildDistractions,
  type Distraction,
  distractionSchema,
  mergeDistractions,
} from '@Domain/Insights/distraction';
import {
  type RestrictionChange,
  restrictionChangeSchema,
} from '@Domain/Insights/restrictionChange';
import {
  addBlockedOpens,
  type BlockedOpen,
  type StoppedOpen,
  stoppedOpenSchema,
} from '@Domain/Insights/stoppedOpen';
import {
  addUsageDays,
  buildUsageDays,
  type UsageBatch,
  type UsageDay,
  usageDaySchema,
} from '@Domain/Insights/usageDay';
import { type Instant, instantSchema } from '@Domain/Time/instant';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { StoredHistory, StoredList } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

/**
 * Usage is added to the stored days, so each range must be applied exactly once. One write moves
 * `importedUntil` and records the resulting days; after a kill, `pendingDays` is written again.
 * The checkpoint has the backup scope of the days, so a restore keeps the two consistent.
 */
const checkpointSchema = v.object({
  importedUntil: v.nullable(instantSchema),
  pendingDays: v.array(v.object({ date: isoDateSchema, day: usageDaySchema })),
});

export interface UsageStore {
  /** Has one item for a date with data, and none for a gap. */
  days: StoredHistory<UsageDay>;
  distractions: StoredHistory<Distraction>;
  stoppedOpens: StoredHistory<StoppedOpen>;
  restrictionChanges: StoredList<RestrictionChange>;
  getImportedUntil(): Instant | null;
  /** Adds `batch` to the stored days, and moves the import position to `importedUntil`. */
  addUsage(batch: UsageBatch, importedUntil: Instant): void;
  /** Finishes an `addUsage` that was interrupted. */
  writePendingDays(): void;
  /** Idempotent. */
  addDistractions(intervals: readonly AppInterval[]): void;
  /** Idempotent. */
  addBlockedOpens(entries: readonly BlockedOpen[]): void;
  recordDismissedOpen(packageName: string): void;
}

export function createUsageStore({ services, database }: StoreDependencies): UsageStore {
  const { getInstant, toLocalTime } = services.clock;
  const backupScope = 'usageHistory';
  const days = database.openHistory({ key: 'usageDays', schema: usageDaySchema, backupScope });
  const distractions = database.openHistory({
    key: 'distractions',
    schema: distractionSchema,
    backupScope,
  });
  const stoppedOpens = database.openHistory({
    key: 'stoppedOpens',
    schema: stoppedOpenSchema,
    backupScope,
  });
  const checkpoint = database.openValue({
    key: 'usageCheckpoint',
    schema: checkpointSchema,
    defaultValue: { importedUntil: null, pendingDays: [] },
    backupScope,
  });

  function writePendingDays(): void {
    const { importedUntil, pendingDays } = checkpoint.getState();
    if (pendingDays.length > 0) {
      pendingDays.forEach(({ date, day }) => days.save(date, [day]));
      checkpoint.save({ importedUntil, pendingDays: [] });
    }
  }

  return {
    days,
    distractions,
    stoppedOpens,
    writePendingDays,
    restrictionChanges: database.openList({
      key: 'restrictionChanges',
      schema: restrictionChangeSchema,
      backupScope: 'never',
    }),
    getImportedUntil: () => checkpoint.getState().importedUntil,
    addUsage: (batch, importedUntil) => {
      writePendingDays();
      const pendingDays = [...buildUsageDays(batch, toLocalTime)].map(([date, addedDay]) => {
        const [storedDay] = days.read(date);
        return { date, day: storedDay ? addUsageDays(storedDay, addedDay) : addedDay };
      });
      checkpoint.save({ importedUntil, pendingDays });
      writePendingDays();
    },
    addDistractions: (intervals) => {
      for (const [date, added] of buildDistractions(intervals, toLocalTime)) {
        distractions.save(date, mergeDistractions([...distractions.read(date), ...added]));
      }
    },
    addBlockedOpens: (entries) => {
      for (const [date, added] of groupBy(entries, ({ epochMs }) => toLocalTime(epochMs).date)) {
        stoppedOpens.save(date, addBlockedOpens(stoppedOpens.read(date), added));
      }
    },
    recordDismissedOpen: (packageName) => {
      const { epochMs } = getInstant();
      const { date } = toLocalTime(epochMs);
      const open = { type: 'dismissedOpen', packageName, epochMs } as const;
      stoppedOpens.save(date, [...stoppedOpens.read(date), open]);
    },
  };
}

import { addPendingDates, dateIndexSchema, EMPTY_DATE_INDEX } from '@Domain/Planner/dateIndex';
import { type DayEntry, dayEntrySchema, type Plan } from '@Domain/Planner/plan';
import { type PlanChange, resolveWrites } from '@Domain/Planner/planChange';
import { seriesSchema } from '@Domain/Planner/series';
import { isoDateSchema } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import type { Database } from '@Stores/Database/Database';
import { parseStorageKey } from '@Stores/Database/storageKey';
import * as v from 'valibot';

const ENTRIES_KEY = 'tasks';

const journalSchema = v.object({
  entriesByDate: v.record(isoDateSchema, v.array(dayEntrySchema)),
  seriesList: v.optional(v.pipe(v.array(seriesSchema), v.readonly())),
  dateIndex: v.optional(dateIndexSchema),
});

const EMPTY_JOURNAL: v.InferOutput<typeof journalSchema> = { entriesByDate: {} };

/**
 * Stores the plan under several keys, with a write-ahead journal. A change is committed by one
 * write to the journal, and reads prefer the journal until it has been copied to the other keys,
 * so a kill between two writes loses and duplicates nothing.
 */
export class PlanRepository {
  private readonly entries;
  private readonly seriesList;
  private readonly dateIndex;
  private readonly journal;
  private isFlushing = false;

  constructor(private readonly database: Database) {
    const backupScope = 'always';
    this.entries = database.openHistory({ key: ENTRIES_KEY, schema: dayEntrySchema, backupScope });
    this.seriesList = database.openList({ key: 'taskSeries', schema: seriesSchema, backupScope });
    this.dateIndex = database.openValue({
      key: 'taskDateIndex',
      schema: dateIndexSchema,
      defaultValue: EMPTY_DATE_INDEX,
      backupScope,
    });
    this.journal = database.openValue({
      key: 'taskJournal',
      schema: journalSchema,
      defaultValue: EMPTY_JOURNAL,
      backupScope,
    });
  }

  /** The result is valid until the next commit or restore. */
  readPlan(): Plan {
    const { entriesByDate, seriesList, dateIndex } = this.journal.getState();
    return {
      seriesList: seriesList ?? this.seriesList.getState(),
      dateIndex: dateIndex ?? this.dateIndex.getState(),
      readEntries: (date): readonly DayEntry[] => entriesByDate[date] ?? this.entries.read(date),
    };
  }

  /** Lists every date that has entries. This opens the whole history. */
  scanStoredDates(): IsoDate[] {
    const storedDates = Object.keys(this.database.readSnapshot())
      .map(parseStorageKey)
      .flatMap(({ recordKey, date }) => (recordKey === ENTRIES_KEY && date !== null ? [date] : []));
    return [...storedDates, ...Object.keys(this.journal.getState().entriesByDate)];
  }

  /** Stores all of `change`, or throws and stores none of it. */
  commit(change: PlanChange): void {
    const plan = this.readPlan();
    const unflushed = this.journal.getState();
    const entriesByDate = resolveWrites(plan, change.writes);
    this.journal.save({
      entriesByDate: { ...unflushed.entriesByDate, ...Object.fromEntries(entriesByDate) },
      seriesList: change.seriesList ?? unflushed.seriesList,
      dateIndex: change.dateIndex ?? addPendingDates(plan.dateIndex, [...entriesByDate.keys()]),
    });
    this.flushJournal();
  }

  /** Calls `listener` when a restore has replaced the stored data. */
  onReload(listener: () => void): void {
    this.entries.subscribe(() => {
      if (!this.isFlushing) {
        listener();
      }
    });
  }

  private flushJournal(): void {
    const { entriesByDate, seriesList, dateIndex } = this.journal.getState();
    this.isFlushing = true;
    try {
      Object.entries(entriesByDate).forEach(([date, entries]) => this.entries.save(date, entries));
      if (seriesList !== undefined) {
        this.seriesList.save(seriesList);
      }
      if (dateIndex !== undefined && dateIndex !== this.dateIndex.getState()) {
        this.dateIndex.save(dateIndex);
      }
      this.journal.save(EMPTY_JOURNAL);
    } catch (error) {
      // The change is committed. The next commit flushes the journal again.
      console.warn('Could not flush the task journal', error);
    } finally {
      this.isFlushing = false;
    }
  }
}

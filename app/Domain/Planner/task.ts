import { isoDateSchema } from '@Domain/Time/isoDate';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import * as v from 'valibot';

import { TASK_CATEGORIES } from './category';

const MAX_TITLE_LENGTH = 80;
const MAX_NOTES_LENGTH = 10_000;
export const MIN_DURATION_MINUTES = 5;
export const MAX_REMINDER_OFFSET_MINUTES = MINUTES_PER_DAY;
/** The resolution of a drag on the timeline and of the duration stepper. */
export const STEP_MINUTES = 5;

function createMinuteSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** The fields that all instances of a series share. */
export const taskDetailEntries = {
  title: v.pipe(
    v.string(),
    v.transform((title) => title.trim().replace(/\s+/g, ' ')),
    v.nonEmpty('Give the task a title'),
    v.maxCodePoints(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
  ),
  category: v.picklist(TASK_CATEGORIES),
  startMinute: createMinuteSchema(0, MINUTES_PER_DAY - 1),
  durationMinutes: createMinuteSchema(MIN_DURATION_MINUTES, MINUTES_PER_DAY),
  repeatWeekdays: v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])),
  reminderOffsetMinutes: v.nullable(createMinuteSchema(0, MAX_REMINDER_OFFSET_MINUTES)),
  notes: v.pipe(v.string(), v.maxCodePoints(MAX_NOTES_LENGTH, 'Use at most 10,000 characters')),
  /** The profile whose targets are blocked while the task runs. FOCUS tasks only. */
  blockProfileId: v.nullable(v.string()),
};

export interface TimeSpan {
  startMinute: number;
  durationMinutes: number;
}

export function getEndMinute({ startMinute, durationMinutes }: TimeSpan): number {
  return startMinute + durationMinutes;
}

export function endsByMidnight(span: TimeSpan): boolean {
  return getEndMinute(span) <= MINUTES_PER_DAY;
}

/** What the user enters. */
export const taskInputSchema = v.pipe(
  v.object({ ...taskDetailEntries, date: isoDateSchema }),
  v.forward(
    v.partialCheck(
      [['startMinute'], ['durationMinutes']],
      (input) => endsByMidnight(input),
      'Ends after midnight',
    ),
    ['durationMinutes'],
  ),
);

export type TaskInput = v.InferOutput<typeof taskInputSchema>;

export const taskSchema = v.pipe(
  v.object({
    ...taskDetailEntries,
    id: v.string(),
    date: isoDateSchema,
    status: v.picklist(['planned', 'done', 'skipped']),
    seriesId: v.nullable(v.string()),
    /** On a copy made by carry-forward: the date of its original. */
    carriedFromDate: v.nullable(isoDateSchema),
    /** On an original: the date to which it was carried. */
    carriedToDate: v.nullable(isoDateSchema),
    /** True from carry-forward until the user first changes the copy. */
    isUneditedCopy: v.boolean(),
    updatedAt: v.number(),
  }),
  v.check((task) => endsByMidnight(task)),
);

export type Task = v.InferOutput<typeof taskSchema>;

/** Returns the fields of `source` that the user enters. Only a FOCUS task keeps its profile. */
export function toTaskInput(source: TaskInput): TaskInput {
  return {
    title: source.title,
    category: source.category,
    date: source.date,
    startMinute: source.startMinute,
    durationMinutes: source.durationMinutes,
    repeatWeekdays: source.repeatWeekdays,
    reminderOffsetMinutes: source.reminderOffsetMinutes,
    notes: source.notes,
    blockProfileId: source.category === 'FOCUS' ? source.blockProfileId : null,
  };
}

export function createTask(input: TaskInput, id: string, updatedAt: number): Task {
  return {
    ...toTaskInput(input),
    id,
    status: 'planned',
    seriesId: null,
    carriedFromDate: null,
    carriedToDate: null,
    isUneditedCopy: false,
    updatedAt,
  };
}

export function isInProgress(span: TimeSpan, minute: number): boolean {
  return span.startMinute <= minute && minute < getEndMinute(span);
}

/** Orders by start, then the longer first, so that a task precedes those that it contains. */
export function compareByStart(first: TimeSpan, second: TimeSpan): number {
  return first.startMinute - second.startMinute || second.durationMinutes - first.durationMinutes;
}

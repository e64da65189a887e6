import type { IsoDate, LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_DAY } from '@Domain/Time/units';

import { DayOccupancy } from './freeTime';
import { MIN_DURATION_MINUTES, type Task, type TaskInput } from './task';

export const DEFAULT_START_MINUTE = 540;

const DEFAULT_DURATION_MINUTES = 60;
const SUGGESTION_STEP_MINUTES = 15;

function suggestStartMinute(date: IsoDate, tasks: readonly Task[], now: LocalTime): number {
  const nextStepMinute = Math.min(
    Math.ceil(now.minute / SUGGESTION_STEP_MINUTES) * SUGGESTION_STEP_MINUTES,
    MINUTES_PER_DAY - SUGGESTION_STEP_MINUTES,
  );
  return new DayOccupancy(tasks).findFreeStartMinute({
    startMinute: date === now.date ? nextStepMinute : DEFAULT_START_MINUTE,
    durationMinutes: DEFAULT_DURATION_MINUTES,
  });
}

/** Completes `prefill` with defaults: the next free time, and an hour or the rest of the day. */
export function createInitialInput(
  prefill: Partial<TaskInput>,
  getTasksOnDate: (date: IsoDate) => readonly Task[],
  now: LocalTime,
): TaskInput {
  const date = prefill.date ?? now.date;
  const startMinute = prefill.startMinute ?? suggestStartMinute(date, getTasksOnDate(date), now);
  const remainingMinutes = Math.max(MIN_DURATION_MINUTES, MINUTES_PER_DAY - startMinute);
  return {
    title: prefill.title ?? '',
    category: prefill.category ?? 'GENERAL',
    date,
    startMinute,
    durationMinutes:
      prefill.durationMinutes ?? Math.min(DEFAULT_DURATION_MINUTES, remainingMinutes),
    repeatWeekdays: [],
    reminderOffsetMinutes: null,
    notes: '',
    blockProfileId: null,
  };
}

/** An end at or before the start is on the next day, so 00:00 is the midnight that ends the day. */
export function getDurationUntil(startMinute: number, endMinute: number): number {
  const minutes = endMinute - startMinute;
  return Math.max(MIN_DURATION_MINUTES, minutes > 0 ? minutes : minutes + MINUTES_PER_DAY);
}

/** Returns the fields of `input` that differ from `baseline`. */
export function getChangedFields(baseline: TaskInput, input: TaskInput): Partial<TaskInput> {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseline[name as keyof TaskInput]),
    ),
  );
}

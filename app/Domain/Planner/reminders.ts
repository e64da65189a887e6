import { addDays, getDaysBetween } from '@Domain/Time/isoDate';
import type { IsoDate, LocalTime } from '@Domain/Time/types';
import { MINUTES_PER_DAY } from '@Domain/Time/units';

import { listCandidateDates } from './dateIndex';
import { listTasksOnDate, type Plan } from './plan';
import { findNextInstanceDate } from './series';
import { MAX_REMINDER_OFFSET_MINUTES, type Task } from './task';

/** Notifee documents a limit of 50 scheduled notifications. */
export const MAX_SCHEDULED_REMINDERS = 50;

/** Covers a DST shift, and an inexact alarm, which Android delivers up to an hour late. */
const OVERDUE_MARGIN_MINUTES = 120;

export type TaskWithReminder = Task & { reminderOffsetMinutes: number };

function hasReminder(task: Task): task is TaskWithReminder {
  return task.status === 'planned' && task.reminderOffsetMinutes !== null;
}

/** Yields, in order, each date from `fromDate` on that may have a task. */
function* iterateTaskDates(plan: Plan, fromDate: IsoDate): Generator<IsoDate, void> {
  const storedDates = listCandidateDates(plan.dateIndex, fromDate);
  let date = fromDate;
  for (;;) {
    let nextDate = storedDates.find((storedDate) => storedDate >= date);
    for (const series of plan.seriesList) {
      if (nextDate === date) {
        break;
      }
      const occurrence = findNextInstanceDate(series, date);
      if (occurrence !== null && (nextDate === undefined || occurrence < nextDate)) {
        nextDate = occurrence;
      }
    }
    if (nextDate === undefined) {
      return;
    }
    yield nextDate;
    date = addDays(nextDate, 1);
  }
}

/**
 * Returns the tasks of the nearest reminders in trigger order, however far ahead they are, preceded
 * by those whose reminder is recently due. All arithmetic is in wall-clock minutes from `now`.
 */
export function listTasksToRemind(plan: Plan, now: LocalTime): TaskWithReminder[] {
  const seriesList = plan.seriesList.filter(
    ({ reminderOffsetMinutes, endDate }) =>
      reminderOffsetMinutes !== null && (endDate === null || endDate >= now.date),
  );
  const reminderPlan = { ...plan, seriesList };
  const candidates: { task: TaskWithReminder; triggerMinute: number }[] = [];
  let lastTriggerMinute = Infinity;

  for (const date of iterateTaskDates(reminderPlan, now.date)) {
    const midnightMinute = getDaysBetween(now.date, date) * MINUTES_PER_DAY - now.minute;
    if (midnightMinute - MAX_REMINDER_OFFSET_MINUTES > lastTriggerMinute) {
      break;
    }
    for (const task of listTasksOnDate(reminderPlan, date).filter(hasReminder)) {
      const triggerMinute = midnightMinute + task.startMinute - task.reminderOffsetMinutes;
      candidates.push({ task, triggerMinute });
    }
    if (lastTriggerMinute === Infinity && candidates.length >= MAX_SCHEDULED_REMINDERS) {
      const futureMinutes = candidates
        .map(({ triggerMinute }) => triggerMinute)
        .filter((triggerMinute) => triggerMinute > 0)
        .sort((first, second) => first - second);
      lastTriggerMinute = futureMinutes[MAX_SCHEDULED_REMINDERS - 1] ?? Infinity;
    }
  }
  return candidates
    .filter(
      ({ triggerMinute }) =>
        triggerMinute >= -OVERDUE_MARGIN_MINUTES && triggerMinute <= lastTriggerMinute,
    )
    .sort((first, second) => first.triggerMinute - second.triggerMinute)
    .map(({ task }) => task);
}

import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { getEndMinute, type Task } from '@Domain/Planner/task';
import type { IsoDate } from '@Domain/Time/types';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import type { DeviceClock } from '@Services/Clock/DeviceClock';
import type { SharedFile } from '@Services/Share/ShareService';
import { ICalCalendar, type ICalEventData } from 'ical-generator';

function toEvent(task: Task, clock: DeviceClock): ICalEventData {
  const startMs = clock.toEpochMs(task.date, task.startMinute);
  const endMs = clock.toEpochMs(task.date, getEndMinute(task));

  return {
    // A stable id lets a calendar update the event when the plan is shared again.
    id: `${task.id}@evenhour`,
    summary: task.title,
    categories: [{ name: CATEGORY_LABELS[task.category] }],
    start: new Date(startMs),
    // A start in the hour that DST skips moves later, and can pass the task's end.
    end: new Date(endMs > startMs ? endMs : startMs + task.durationMinutes * MS_PER_MINUTE),
    stamp: new Date(clock.getInstant().epochMs),
  };
}

/** An iCalendar file with one event for each task, in UTC. Notes are never included. */
export function createCalendarFile(
  date: IsoDate,
  tasks: readonly Task[],
  clock: DeviceClock,
): SharedFile {
  const calendar = new ICalCalendar({
    prodId: { company: 'Evenhour', product: 'Planner' },
    events: tasks.map((task) => toEvent(task, clock)),
  });
  return { fileName: `plan-${date}.ics`, mimeType: 'text/calendar', content: calendar.toString() };
}

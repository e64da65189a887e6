import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';

import { endsByMidnight, getEndMinute, type Task, type TimeSpan } from './task';

/** A skipped task leaves its time free. */
export function occupiesTime(task: Task): boolean {
  return task.status !== 'skipped';
}

export function listOverlappingTasks(tasks: readonly Task[], span: TimeSpan): Task[] {
  return tasks.filter(
    (task) =>
      occupiesTime(task) &&
      task.startMinute < getEndMinute(span) &&
      span.startMinute < getEndMinute(task),
  );
}

/** The occupied minutes of one day. A query costs the same for any number of tasks. */
export class DayOccupancy {
  private readonly isOccupiedByMinute = new Uint8Array(MINUTES_PER_DAY);

  constructor(tasks: readonly Task[]) {
    tasks.filter(occupiesTime).forEach((task) => this.occupy(task));
  }

  occupy(span: TimeSpan): void {
    this.isOccupiedByMinute.fill(1, span.startMinute, getEndMinute(span));
  }

  /** Returns the first free minute of `span`, or its first minute if it is full. */
  findFirstFreeMinute(span: TimeSpan): number {
    const minutes = this.isOccupiedByMinute.subarray(span.startMinute, getEndMinute(span));
    return span.startMinute + Math.max(0, minutes.indexOf(0));
  }

  /** Returns the start of `span` if it is free, else the next whole hour that is, else its start. */
  findFreeStartMinute(span: TimeSpan): number {
    const candidate = { startMinute: span.startMinute, durationMinutes: span.durationMinutes };
    while (endsByMidnight(candidate)) {
      const { startMinute } = candidate;
      if (!this.isOccupiedByMinute.subarray(startMinute, getEndMinute(candidate)).includes(1)) {
        return startMinute;
      }
      candidate.startMinute += MINUTES_PER_HOUR - (startMinute % MINUTES_PER_HOUR);
    }
    return span.startMinute;
  }
}

import { carryForwardTasks } from '@Domain/Planner/carryForward';
import { findNextTask } from '@Domain/Planner/nextTask';
import { type DayEntry, dayEntrySchema, listTasksOnDate, type Plan } from '@Domain/Planner/plan';
import type { PlanChange } from '@Domain/Planner/planChange';
import type { Series } from '@Domain/Planner/series';
import { type Task, type TaskInput, taskInputSchema } from '@Domain/Planner/task';
import { addTask, type ChangeContext } from '@Domain/Planner/taskChanges';
import { listDates } from '@Domain/Time/isoDate';
import type { DateRange, IsoDate } from '@Domain/Time/types';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { PlanRepository } from './PlanRepository';

/** The state is a new `Plan` after each change and each restore. */
export interface TaskStore extends ReadonlyStore<Plan> {
  /** In start order, with series instances. Returns the same array until the date changes. */
  getTasksOnDate(date: IsoDate): readonly Task[];
  /** In date order, then start order. */
  getTasksInRange(range: DateRange): Task[];
  getTask(id: string, date: IsoDate): Task | null;
  getNextTask(): Task | null;
  createChangeContext(): ChangeContext;
  /** Adds a task, or a series when `input` has repeat days. Throws if invalid or not stored. */
  add(input: TaskInput): void;
  /**
   * Stores all of `change`, or throws and stores none of it. Screens call `useChangePlan`, which
   * applies the Strict Mode guard first.
   */
  apply(change: PlanChange): void;
  /** Carries unfinished tasks to `today`, which defaults to the clock's date. Idempotent. */
  rollOver(today?: IsoDate): void;
}

interface ExpandedDate {
  entries: readonly DayEntry[];
  seriesList: readonly Series[];
  tasks: readonly Task[];
}

export function createTaskStore({ services, database, clock }: StoreDependencies): TaskStore {
  const repository = new PlanRepository(database);
  const { setState, ...store } = createStore(() => repository.readPlan());
  const publishPlan = (): void => setState(repository.readPlan(), true);
  repository.onReload(publishPlan);

  const expandedDates = new Map<IsoDate, ExpandedDate>();

  function getTasksOnDate(date: IsoDate): readonly Task[] {
    const plan = repository.readPlan();
    const entries = plan.readEntries(date);
    const cached = expandedDates.get(date);
    if (cached?.entries === entries && cached.seriesList === plan.seriesList) {
      return cached.tasks;
    }
    const tasks = listTasksOnDate(plan, date);
    expandedDates.set(date, { entries, seriesList: plan.seriesList, tasks });
    return tasks;
  }

  function createChangeContext(): ChangeContext {
    return { nowMs: services.clock.getInstant().epochMs, newId: services.ids.createId() };
  }

  function apply(change: PlanChange): void {
    // An invalid entry would be quarantined on the next read, so it is refused before the write.
    change.writes.forEach(({ entry }) => entry !== null && v.parse(dayEntrySchema, entry));
    repository.commit(change);
    publishPlan();
  }

  function rollOver(today = clock.getState().date): void {
    const change = carryForwardTasks(store.getState(), {
      today,
      nowMs: services.clock.getInstant().epochMs,
      scanStoredDates: () => repository.scanStoredDates(),
    });
    if (change !== null) {
      apply(change);
    }
  }

  return {
    ...store,
    getTasksOnDate,
    getTasksInRange: (range) => listDates(range).flatMap(getTasksOnDate),
    getTask: (id, date) => getTasksOnDate(date).find((task) => task.id === id) ?? null,
    getNextTask: () => findNextTask(getTasksOnDate, clock.getState()),
    createChangeContext,
    add: (input) =>
      apply(addTask(store.getState(), v.parse(taskInputSchema, input), createChangeContext())),
    apply,
    rollOver,
  };
}

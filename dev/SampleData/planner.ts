import { createRandom } from '@dev/createRandom';
import { DEFAULT_PROFILE_ID } from '@Domain/Blocker/blockProfile';
import type { TaskCategory } from '@Domain/Planner/category';
import { createTaskWrite } from '@Domain/Planner/planChange';
import { createTask, type Task, type TaskInput } from '@Domain/Planner/task';
import { addDays, getWeekday, listDates } from '@Domain/Time/isoDate';
import type { IsoDate } from '@Domain/Time/types';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';

import type { SampleDataContext } from './sampleDataContext';

const PAST_DAY_COUNT = 45;
const FUTURE_DAY_COUNT = 20;

type Template = [title: string, category: TaskCategory, startHour: number, durationMinutes: number];

/** Each other day takes at most one task from each list, so that none overlap. */
const TEMPLATE_LISTS: Template[][] = [
  [
    ['Write', 'FOCUS', 9, 120],
    ['Study', 'FOCUS', 8.5, 150],
    ['Sprint planning', 'WORK', 9.5, 90],
  ],
  [
    ['Lunch', 'NON_FOCUS', 13, 60],
    ['Shopping', 'GENERAL', 12.5, 75],
  ],
  [
    ['Client call', 'WORK', 15, 120],
    ['Read', 'FOCUS', 15.5, 90],
    ['Hike', 'NON_FOCUS', 14, 180],
  ],
  [['Gym', 'GENERAL', 17.5, 60]],
];

function createInput(date: IsoDate, template: Template): TaskInput {
  const [title, category, startHour, durationMinutes] = template;
  return {
    title,
    category,
    date,
    startMinute: startHour * MINUTES_PER_HOUR,
    durationMinutes,
    repeatWeekdays: [],
    reminderOffsetMinutes: null,
    notes: '',
    blockProfileId: null,
  };
}

export function loadPlannerSampleData({ stores }: SampleDataContext): void {
  const { tasks } = stores;
  const today = stores.clock.getState().date;
  const random = createRandom(1);

  function createSampleTask(date: IsoDate, template: Template): Task {
    const { newId, nowMs } = tasks.createChangeContext();
    const task = createTask(createInput(date, template), newId, nowMs);
    return { ...task, status: date < today ? 'done' : 'planned' };
  }

  const otherDaysTasks = listDates({
    startDate: addDays(today, -PAST_DAY_COUNT),
    endDate: addDays(today, FUTURE_DAY_COUNT),
  })
    .filter((date) => date !== today)
    .flatMap((date) =>
      TEMPLATE_LISTS.filter(() => random.nextFloat() < 0.6).map((templates) =>
        createSampleTask(date, random.pickItem(templates)),
      ),
    );
  const sampleTasks: Task[] = [
    ...otherDaysTasks,
    {
      ...createSampleTask(addDays(today, -1), ['Send invoices', 'WORK', 14, 45]),
      status: 'planned',
    },
    { ...createSampleTask(today, ['Morning walk', 'GENERAL', 8, 30]), status: 'done' },
    {
      ...createSampleTask(today, ['Write chapter 4', 'FOCUS', 9, 90]),
      blockProfileId: DEFAULT_PROFILE_ID,
    },
    createSampleTask(today, ['Call the bank', 'GENERAL', 11.75, 45]),
    createSampleTask(today, ['Lunch outside', 'NON_FOCUS', 13, 45]),
  ];

  tasks.apply({ writes: sampleTasks.map(createTaskWrite) });
  tasks.add({
    ...createInput(today, ['Design review', 'WORK', 11, 75]),
    repeatWeekdays: [getWeekday(today), getWeekday(addDays(today, 2))].sort(),
    reminderOffsetMinutes: 10,
  });
  tasks.rollOver();
}

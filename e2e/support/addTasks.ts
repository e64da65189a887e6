import type { TaskInput } from '@Domain/Planner/task';

import { buildTaskInput } from '../../test/factories/task';
import type { Phone } from './Phone';

export async function addTasks(phone: Phone, overrides: Partial<TaskInput>[]): Promise<void> {
  await phone.evaluate(
    ({ stores }, inputs) => inputs.forEach((input) => stores.tasks.add(input)),
    overrides.map(buildTaskInput),
  );
}

import type { TaskInput } from '@Domain/Planner/task';

/** What each group of fields in the Task Editor receives. */
export interface FieldProps {
  input: TaskInput;
  /** The colour of the selected category. */
  color: string;
  onChange(fields: Partial<TaskInput>): void;
}

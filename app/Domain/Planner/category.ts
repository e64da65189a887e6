export const TASK_CATEGORIES = ['FOCUS', 'WORK', 'GENERAL', 'NON_FOCUS'] as const;

export type TaskCategory = (typeof TASK_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<TaskCategory, string> = {
  FOCUS: 'Focus',
  WORK: 'Work',
  GENERAL: 'General',
  NON_FOCUS: 'Non-focus',
};

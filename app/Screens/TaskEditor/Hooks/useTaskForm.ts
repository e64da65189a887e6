import { useServices, useStores } from '@Contexts/RuntimeContext';
import { getOriginalId } from '@Domain/Planner/carryForward';
import { type Task, type TaskInput, taskInputSchema, toTaskInput } from '@Domain/Planner/task';
import { createInitialInput, getChangedFields } from '@Domain/Planner/taskForm';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import type { AppStores } from '@Stores/createAppStores';
import type { TaskDraft } from '@Stores/Planner/taskDraftStore';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

interface FormStart {
  /** The form has changes when it differs from this. */
  baseline: TaskInput;
  initialInput: TaskInput;
  draft: TaskDraft | null;
}

interface TaskFormState {
  form: UseFormReturn<TaskInput>;
  input: TaskInput;
  hasChanges: boolean;
  isRestored: boolean;
  discardDraft(): void;
}

function getFormStart(
  stores: AppStores,
  task: Task | null,
  prefill: Partial<TaskInput>,
): FormStart {
  if (task !== null) {
    const baseline = toTaskInput(task);
    const draft = stores.taskDrafts.findLatest(getOriginalId(task));
    return { baseline, initialInput: { ...baseline, ...draft?.fields }, draft };
  }
  const now = stores.clock.getState();
  const input = createInitialInput(prefill, stores.tasks.getTasksOnDate, now);
  // A dictated task is unsaved text itself, and leaves an earlier draft for the next time.
  const draft = input.title === '' ? stores.taskDrafts.findLatest(null) : null;
  const restoredInput = { ...input, ...draft?.fields };
  const date = restoredInput.date < now.date ? now.date : restoredInput.date;
  return {
    baseline: { ...input, title: '' },
    initialInput: draft === null ? input : { ...restoredInput, date, ...prefill },
    draft,
  };
}

function writeDraft(write: () => void): void {
  try {
    write();
  } catch (error) {
    // The form still holds the input, and Save reports a storage failure to the user.
    console.warn('Could not write the task draft', error);
  }
}

/** The editor's form. Its changes are stored as a draft, which outlives the Home event or a kill. */
export function useTaskForm(task: Task | null, prefill: Partial<TaskInput>): TaskFormState {
  const stores = useStores();
  const { ids } = useServices();
  const navigation = useNavigation();
  const { taskDrafts } = stores;
  const taskId = task && getOriginalId(task);

  const [{ baseline, initialInput, draft }] = useState(() => getFormStart(stores, task, prefill));
  const [draftId] = useState(() => draft?.id ?? ids.createId());
  const [isRestored, setIsRestored] = useState(draft !== null);
  const form = useForm<TaskInput>({
    defaultValues: initialInput,
    resolver: valibotResolver(taskInputSchema),
    mode: 'onChange',
    // Otherwise the resolver stops at an invalid title, before it checks the end time.
    criteriaMode: 'all',
  });
  const input = useWatch({ control: form.control }) as TaskInput;
  const hasChanges = Object.keys(getChangedFields(baseline, input)).length > 0;

  useEffect(() => {
    const fields = taskId === null ? input : getChangedFields(baseline, input);
    writeDraft(() =>
      hasChanges ? taskDrafts.save({ id: draftId, taskId, fields }) : taskDrafts.remove(draftId),
    );
  }, [taskDrafts, draftId, taskId, baseline, input, hasChanges]);

  // A save, a deletion or a confirmed Back removes the route; only the Home event is a reset.
  useEffect(() => {
    let isClosedByUser = false;
    const unsubscribe = navigation.addListener('beforeRemove', ({ data }) => {
      isClosedByUser = data.action.type !== 'RESET';
    });
    return () => {
      unsubscribe();
      if (isClosedByUser) {
        writeDraft(() => taskDrafts.remove(draftId));
      }
    };
  }, [navigation, taskDrafts, draftId]);

  function discardDraft(): void {
    form.reset(baseline);
    setIsRestored(false);
  }

  return { form, input, hasChanges, isRestored, discardDraft };
}

import { BackHeader } from '@Components/BackHeader';
import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { FormScreen } from '@Components/Screen';
import { TextField } from '@Components/TextField';
import { showToast } from '@Components/Toast/showToast';
import { useTheme } from '@Contexts/ThemeContext';
import type { Task, TaskInput } from '@Domain/Planner/task';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useRef } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';

import { useTaskActions } from '../Hooks/useTaskActions';
import { useTaskForm } from '../Hooks/useTaskForm';
import { CategoryField } from './CategoryField';
import { DurationField } from './DurationField';
import { OverlapNotice } from './OverlapNotice';
import { ProtectionField } from './ProtectionField';
import { ReminderField } from './ReminderField';
import { RepeatField } from './RepeatField';
import { StatusActions } from './StatusActions';
import { WhenField } from './WhenField';

interface TaskFormProps {
  /** Null for a new task. */
  task: Task | null;
  prefill: Partial<TaskInput>;
}

/** An invalid text field takes the focus, which scrolls to it. The duration cannot. */
function announceDurationError(errors: FieldErrors<TaskInput>): void {
  if (errors.durationMinutes && !errors.title) {
    showToast('A task must end by midnight. Shorten it or start earlier.', { isError: true });
  }
}

export function TaskForm({ task, prefill }: TaskFormProps): ReactElement {
  const { form, input, hasChanges, isRestored, discardDraft } = useTaskForm(task, prefill);
  const { createTask, saveTask, removeTask } = useTaskActions();
  const closeEditor = useDiscardGuard(hasChanges);
  const color = useTheme().categoryColors[input.category];
  const { errors } = form.formState;
  const isFinishing = useRef(false);

  /** Closes the editor when `action` succeeds. A second tap meanwhile does nothing. */
  async function finishWith(action: () => Promise<boolean> | boolean): Promise<void> {
    if (!isFinishing.current) {
      isFinishing.current = true;
      isFinishing.current = await action();
      if (isFinishing.current) {
        closeEditor();
      }
    }
  }

  function saveInput(validInput: TaskInput): Promise<void> {
    return finishWith(() =>
      task === null ? createTask(validInput) : !hasChanges || saveTask(task, validInput),
    );
  }

  function changeFields(fields: Partial<TaskInput>): void {
    form.setValues(fields);
    void form.trigger('durationMinutes');
  }

  const fieldProps = { input, color, onChange: changeFields };

  return (
    <FormScreen
      header={
        <BackHeader title={task === null ? 'New task' : 'Edit task'} titleColor={color}>
          {task !== null && (
            <IconButton
              variant="plain"
              icon={Trash2}
              label="Delete task"
              onPress={() => finishWith(() => removeTask(task))}
            />
          )}
        </BackHeader>
      }
      footer={
        <Button
          label="Save"
          color={color}
          onPress={() => form.handleSubmit(saveInput, announceDurationError)()}
        />
      }
    >
      {isRestored && (
        <Banner
          icon={History}
          message="Your unsaved changes are back."
          action={{ label: 'Start over', onPress: discardDraft }}
        />
      )}
      <Controller
        control={form.control}
        name="title"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label="Title"
            isLabelHidden
            size="large"
            placeholder="What’s the plan?"
            autoFocus={task === null && field.value === ''}
            returnKeyType="done"
            color={color}
            value={field.value}
            onChangeText={field.onChange}
            error={errors.title?.message}
          />
        )}
      />
      {task !== null && <StatusActions task={task} color={color} />}
      <CategoryField {...fieldProps} />
      {input.category === 'FOCUS' && <ProtectionField {...fieldProps} />}
      <WhenField {...fieldProps} />
      <DurationField {...fieldProps} error={errors.durationMinutes?.message} />
      <OverlapNotice input={input} taskId={task?.id} />
      <RepeatField {...fieldProps} />
      <ReminderField {...fieldProps} />
      <Controller
        control={form.control}
        name="notes"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label="Notes"
            isLabelHidden
            multiline
            placeholder="Notes"
            color={color}
            value={field.value}
            onChangeText={field.onChange}
            error={errors.notes?.message}
          />
        )}
      />
    </FormScreen>
  );
}

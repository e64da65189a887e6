import { Button } from '@Components/Button';
import { CategoryDot } from '@Components/CategoryDot';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { useServices } from '@Contexts/RuntimeContext';
import { CATEGORY_LABELS } from '@Domain/Planner/category';
import { createTaskWrite } from '@Domain/Planner/planChange';
import { createTask, getEndMinute } from '@Domain/Planner/task';
import { listMissingTaskInputs } from '@Domain/Social/sharedTasks';
import type { SharedPlan } from '@Domain/Social/socialRecords';
import { useChangePlan } from '@Hooks/Planner/useChangePlan';
import { useTasksOnDate } from '@Hooks/Planner/useTasks';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import { useToday } from '@Hooks/useClock';
import { useDialog } from '@Hooks/useDialog';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatCount } from '@Utils/formatCount';
import type { ReactElement } from 'react';

interface PlanSheetProps {
  plan: SharedPlan;
  isReceived: boolean;
  onClose(): void;
}

/** A plan for a past date is added to today. Tasks that the day already has are skipped. */
function AddPlanButton({ plan, onAdded }: { plan: SharedPlan; onAdded(): void }): ReactElement {
  const { ids } = useServices();
  const changePlan = useChangePlan();
  const formatter = useTimeFormatter();
  const today = useToday();
  const date = plan.date < today ? today : plan.date;
  const inputs = listMissingTaskInputs(plan.tasks, useTasksOnDate(date), date);
  const dayName = date === today ? 'today' : formatter.formatDate(date, 'short');

  async function addTasks(): Promise<void> {
    const isAdded = await changePlan(
      (_plan, { nowMs }) => ({
        writes: inputs.map((input) => createTaskWrite(createTask(input, ids.createId(), nowMs))),
      }),
      `${formatCount(inputs.length, 'task')} added to ${dayName}`,
    );
    if (isAdded) {
      onAdded();
    }
  }

  return (
    <Button
      label={`${inputs.length === 0 ? 'Already in' : 'Add to'} my plan for ${dayName}`}
      isDisabled={inputs.length === 0}
      onPress={addTasks}
    />
  );
}

export function PlanSheet({ plan, isReceived, onClose }: PlanSheetProps): ReactElement {
  const formatter = useTimeFormatter();
  const dialog = useDialog();
  const { isPending, runAction } = useSocialAction();

  async function removePlan(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: isReceived ? 'Delete this plan?' : 'Withdraw this plan?',
      message: 'It disappears from Social for both of you. Tasks in your planners stay.',
      confirmLabel: isReceived ? 'Delete' : 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      const message = isReceived ? 'Plan deleted' : 'Plan withdrawn';
      await runAction((api) => api.removePlan(plan.id), message);
    }
  }

  return (
    <Sheet
      isVisible
      title={
        isReceived ? `Plan from ${plan.owner.displayName}` : `Sent to ${plan.recipient.displayName}`
      }
      subtitle={formatter.formatDate(plan.date, 'long')}
      onClose={onClose}
    >
      <ListGroup>
        {plan.tasks.map((task, index) => (
          <ListRow
            key={index}
            leading={<CategoryDot category={task.category} size={10} />}
            title={task.title}
            subtitle={`${formatter.formatTimeRange(task.startMinute, getEndMinute(task))} · ${CATEGORY_LABELS[task.category]}`}
          />
        ))}
      </ListGroup>
      {isReceived && <AddPlanButton plan={plan} onAdded={onClose} />}
      <Button
        variant="danger"
        label={isReceived ? 'Delete plan' : 'Withdraw plan'}
        isLoading={isPending}
        onPress={removePlan}
      />
    </Sheet>
  );
}

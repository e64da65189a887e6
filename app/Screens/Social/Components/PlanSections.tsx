import { IconButton } from '@Components/IconButton';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { removeQueuedPlan } from '@Domain/Social/account';
import { listActivePartners } from '@Domain/Social/overview';
import type { SharedPlan } from '@Domain/Social/socialRecords';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatCount } from '@Utils/formatCount';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { PlanSheet } from './PlanSheet';
import type { TabProps } from './tabProps';

export function PlanSections({ account, overview }: TabProps): ReactElement {
  const { socialSession } = useStores();
  const formatter = useTimeFormatter();
  const [openPlanId, setOpenPlanId] = useState<string | null>(null);
  const { received, sent } = overview.plans;
  // After a lost response, a plan is both on the server and still in the queue.
  const queuedPlans = account.queuedPlans.filter((plan) => !sent.some(({ id }) => id === plan.id));
  const openPlan = [...received, ...sent].find(({ id }) => id === openPlanId);
  const hasSentPlans = sent.length + queuedPlans.length > 0;

  function describePlan({ date, tasks }: Pick<SharedPlan, 'date' | 'tasks'>): string {
    return `${formatter.formatDate(date, 'short')} · ${formatCount(tasks.length, 'task')}`;
  }

  function cancelPlan(planId: string): void {
    trySave(() => socialSession.update((current) => removeQueuedPlan(current, planId)));
  }

  return (
    <>
      {received.length > 0 && (
        <>
          <SectionHeader title="Received plans" />
          <ListGroup>
            {received.map((plan) => (
              <ListRow
                key={plan.id}
                icon={CalendarArrowDown}
                title={`From ${plan.owner.displayName}`}
                subtitle={describePlan(plan)}
                onPress={() => setOpenPlanId(plan.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {hasSentPlans && (
        <>
          <SectionHeader title="Sent plans" />
          <ListGroup>
            {queuedPlans.map((plan) => (
              <ListRow
                key={plan.id}
                icon={CalendarClock}
                title={`To ${plan.recipient.displayName}`}
                subtitle={describePlan(plan)}
                control={
                  <IconButton
                    variant="raised"
                    icon={X}
                    label={`Cancel the plan for ${plan.recipient.displayName}`}
                    onPress={() => cancelPlan(plan.id)}
                  />
                }
              >
                <Text variant="detail" tone="warning">
                  Not sent yet
                </Text>
              </ListRow>
            ))}
            {sent.map((plan) => (
              <ListRow
                key={plan.id}
                icon={CalendarArrowUp}
                title={`To ${plan.recipient.displayName}`}
                subtitle={describePlan(plan)}
                onPress={() => setOpenPlanId(plan.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {!hasSentPlans && listActivePartners(overview).length > 0 && (
        <Text variant="detail" tone="secondary">
          To send a plan, open a day in Plan and tap the share button.
        </Text>
      )}
      {openPlan && (
        <PlanSheet
          plan={openPlan}
          isReceived={received.includes(openPlan)}
          onClose={() => setOpenPlanId(null)}
        />
      )}
    </>
  );
}

import { Icon } from '@Components/Icon';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { addQueuedPlan } from '@Domain/Social/account';
import { listActivePartners } from '@Domain/Social/overview';
import { MAX_SHARED_TASK_COUNT, toSharedTask } from '@Domain/Social/sharedTasks';
import type { PublicProfile, SharedTask } from '@Domain/Social/socialRecords';
import type { IsoDate } from '@Domain/Time/types';
import { useAccount, useOverview } from '@Hooks/Social/useSocialData';
import { useNavigation } from '@react-navigation/native';
import { isConnectionError } from '@Services/Api/ApiError';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { Avatar } from './Avatar';

interface SendPlanToPartnerProps {
  date: IsoDate;
  /** Only the title, category, start and duration of each task are sent. */
  tasks: readonly SharedTask[];
  /** Fires when the plan has been queued. */
  onSent(): void;
}

/** One row for each active partner. Renders nothing while signed out. */
export function SendPlanToPartner({
  date,
  tasks,
  onSent,
}: SendPlanToPartnerProps): ReactElement | null {
  const navigation = useNavigation();
  const { api, ids } = useServices();
  const { socialSession } = useStores();
  const account = useAccount();
  const { overview, error } = useOverview();
  if (api === null || account === null) {
    return null;
  }
  const partners = overview === null ? [] : listActivePartners(overview);
  const hasTooManyTasks = tasks.length > MAX_SHARED_TASK_COUNT;

  function queuePlan(recipient: PublicProfile): void {
    const plan = { id: ids.createId(), recipient, date, tasks: tasks.map(toSharedTask) };
    const isQueued = trySave(() => socialSession.update((current) => addQueuedPlan(current, plan)));
    if (isQueued) {
      showToast(
        isConnectionError(error)
          ? `Your plan will be sent to ${recipient.displayName} when you’re back online`
          : `Sending your plan to ${recipient.displayName}`,
      );
      onSent();
    }
  }

  return (
    <ListGroup>
      {partners.map((partner) => (
        <ListRow
          key={partner.userId}
          title={`Send to ${partner.displayName}`}
          subtitle={hasTooManyTasks ? `Choose at most ${MAX_SHARED_TASK_COUNT} tasks` : undefined}
          leading={<Avatar name={partner.displayName} />}
          trailing={<Icon icon={Send} tone="accent" />}
          isDisabled={tasks.length === 0 || hasTooManyTasks}
          onPress={() => queuePlan(partner)}
        />
      ))}
      {partners.length === 0 && (
        <ListRow
          icon={UserPlus}
          title="Send to a partner"
          subtitle={
            overview === null ? 'Your partners haven’t loaded yet' : 'Add one in Social first'
          }
          onPress={() => navigation.navigate('Social')}
        />
      )}
    </ListGroup>
  );
}

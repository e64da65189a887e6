import { IconButton } from '@Components/IconButton';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { Avatar } from '@Components/Social/Avatar';
import { SingleFieldForm } from '@Components/Social/SingleFieldForm';
import { showToast } from '@Components/Toast/showToast';
import { useStores } from '@Contexts/RuntimeContext';
import { inviteCodeSchema } from '@Domain/Social/inputSchemas';
import { isIncomingInvitation } from '@Domain/Social/overview';
import type { Partnership } from '@Domain/Social/socialRecords';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import { useDialog } from '@Hooks/useDialog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { AddRow } from './AddRow';

/** The server returns an existing partnership unchanged, so an invitation has three outcomes. */
function describeInvitationResult(partnership: Partnership): string {
  const name = partnership.partner.displayName;
  if (partnership.status === 'active') {
    return `You’re already partners with ${name}`;
  }
  return isIncomingInvitation(partnership)
    ? `You already have an invitation from ${name}`
    : `Invitation sent to ${name}`;
}

function PartnerRow({ partnership }: { partnership: Partnership }): ReactElement {
  const dialog = useDialog();
  const { isPending, runAction } = useSocialAction();
  const name = partnership.partner.displayName;
  const isActive = partnership.status === 'active';

  async function endPartnership(): Promise<void> {
    const isConfirmed =
      !isActive ||
      (await dialog.confirm({
        title: `End your partnership with ${name}?`,
        message:
          'You’ll stop seeing each other as partners, and the plans you sent each other are deleted.',
        confirmLabel: 'End partnership',
        isDestructive: true,
      }));
    if (isConfirmed) {
      const message = isActive ? 'Partnership ended' : 'Invitation cancelled';
      await runAction((api) => api.endPartnership(partnership.id), message);
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={isActive ? undefined : 'Waiting for them to accept'}
      leading={<Avatar name={name} />}
      control={
        <IconButton
          variant="raised"
          icon={isActive ? UserMinus : X}
          label={isActive ? `End partnership with ${name}` : `Cancel invitation to ${name}`}
          isDisabled={isPending}
          onPress={endPartnership}
        />
      }
    />
  );
}

export function PartnerList({ partnerships }: { partnerships: Partnership[] }): ReactElement {
  const { socialSession, socialCache } = useStores();
  const [isInviting, setIsInviting] = useState(false);
  const listedPartnerships = partnerships.filter((item) => !isIncomingInvitation(item));
  const isEmpty = listedPartnerships.length === 0;

  async function invitePartner(code: string): Promise<void> {
    const partnership = await socialSession.getApi().invitePartner(code);
    await socialCache.refresh();
    setIsInviting(false);
    showToast(describeInvitationResult(partnership));
  }

  return (
    <>
      <SectionHeader title="My partners" />
      <ListGroup>
        {listedPartnerships.map((partnership) => (
          <PartnerRow key={partnership.id} partnership={partnership} />
        ))}
        <AddRow
          title="Add a partner"
          subtitle={isEmpty ? 'Swap day plans with someone who keeps you on track.' : undefined}
          onPress={() => setIsInviting(true)}
        />
      </ListGroup>
      <Sheet isVisible={isInviting} title="Add a partner" onClose={() => setIsInviting(false)}>
        <SingleFieldForm
          label="Their partner code"
          placeholder="6-character code"
          hint="Once they accept, they see the plans you send them, and your weekly total if you share it."
          schema={inviteCodeSchema}
          autoCapitalize="characters"
          autoFocus
          submitLabel="Send invitation"
          onSubmit={invitePartner}
        />
      </Sheet>
    </>
  );
}

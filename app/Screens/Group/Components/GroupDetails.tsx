import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Avatar } from '@Components/Social/Avatar';
import { InviteCodeCard } from '@Components/Social/InviteCodeCard';
import type { Group, PublicProfile } from '@Domain/Social/socialRecords';
import { useShareInvitation } from '@Hooks/Social/useShareInvitation';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import { useDialog } from '@Hooks/useDialog';
import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const MAX_MEMBER_COUNT = 50;

function describeLeaving(group: Group, isOwner: boolean): string {
  if (group.members.length === 1) {
    return 'You’re its only member, so the group will be deleted.';
  }
  const effect = 'Your totals disappear from its leaderboard at once.';
  return isOwner ? `${effect} The longest-standing member becomes the owner.` : effect;
}

export function GroupDetails({ group, userId }: { group: Group; userId: string }): ReactElement {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { isPending, runAction } = useSocialAction();
  const { shareJoinCode } = useShareInvitation();
  const isOwner = group.ownerId === userId;

  async function replaceCode(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Replace the join code?',
      message: 'The current code will stop working. Members stay in the group.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) {
      await runAction((api) => api.replaceJoinCode(group.id), 'The group has a new code');
    }
  }

  async function removeMember({ userId: memberId, displayName }: PublicProfile): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${displayName}?`,
      message: 'They can join again until you replace the join code.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction((api) => api.removeGroupMember(group.id, memberId), `Removed ${displayName}`);
    }
  }

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Leave ${group.name}?`,
      message: describeLeaving(group, isOwner),
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    const hasLeft =
      isConfirmed && (await runAction((api) => api.leaveGroup(group.id), `You left ${group.name}`));
    if (hasLeft && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderMember(member: PublicProfile): ReactElement {
    const isCurrentUser = member.userId === userId;
    const removeButton = (
      <IconButton
        variant="raised"
        icon={UserMinus}
        label={`Remove ${member.displayName}`}
        isDisabled={isPending}
        onPress={() => removeMember(member)}
      />
    );
    return (
      <ListRow
        key={member.userId}
        title={isCurrentUser ? `You (${member.displayName})` : member.displayName}
        value={member.userId === group.ownerId ? 'Owner' : undefined}
        leading={<Avatar name={member.displayName} isCurrentUser={isCurrentUser} />}
        control={isOwner && !isCurrentUser ? removeButton : null}
      />
    );
  }

  return (
    <>
      <InviteCodeCard
        label="Anyone with this code can join"
        code={group.joinCode}
        onShare={() => shareJoinCode(group)}
        onReplace={isOwner ? replaceCode : undefined}
      />
      <SectionHeader title="Members" detail={`${group.members.length} of ${MAX_MEMBER_COUNT}`} />
      <ListGroup>{group.members.map(renderMember)}</ListGroup>
      <Button
        variant="danger"
        label="Leave group"
        isDisabled={isPending}
        onPress={leaveGroup}
        style={styles.leaveButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  leaveButton: { marginTop: 'auto' },
});

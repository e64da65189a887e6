import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { Avatar } from '@Components/Social/Avatar';
import { SingleFieldForm } from '@Components/Social/SingleFieldForm';
import { showToast } from '@Components/Toast/showToast';
import { useStores } from '@Contexts/RuntimeContext';
import { groupNameSchema, inviteCodeSchema } from '@Domain/Social/inputSchemas';
import type { Group } from '@Domain/Social/socialRecords';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@Utils/formatCount';
import { type ReactElement, useState } from 'react';

import { AddRow } from './AddRow';
import type { TabProps } from './tabProps';

export function GroupsTab({ account, overview: { groups } }: TabProps): ReactElement {
  const navigation = useNavigation();
  const { socialSession, socialCache } = useStores();
  const [isCreating, setIsCreating] = useState(false);
  const isOwner = ({ ownerId }: Group): boolean => ownerId === account.profile.userId;

  async function createGroup(name: string): Promise<void> {
    const api = socialSession.getApi();
    // The request is not idempotent, and an earlier attempt can have succeeded without a response.
    const existingGroup = (await api.listGroups()).find(
      (other) => isOwner(other) && other.name === name,
    );
    const group = existingGroup ?? (await api.createGroup(name));
    await socialCache.refresh();
    setIsCreating(false);
    if (navigation.isFocused()) {
      navigation.navigate('Group', { groupId: group.id });
    }
  }

  async function joinGroup(code: string): Promise<void> {
    const group = await socialSession.getApi().joinGroup(code);
    await socialCache.refresh();
    showToast(`You’re in ${group.name}`);
  }

  function describeGroup(group: Group): string {
    const memberCount = formatCount(group.members.length, 'member');
    return isOwner(group) ? `${memberCount} · You’re the owner` : memberCount;
  }

  return (
    <>
      <SectionHeader title="My groups" />
      <ListGroup>
        {groups.map((group) => (
          <ListRow
            key={group.id}
            title={group.name}
            subtitle={describeGroup(group)}
            leading={<Avatar name={group.name} />}
            onPress={() => navigation.navigate('Group', { groupId: group.id })}
          />
        ))}
        <AddRow
          title="Start a group"
          subtitle={groups.length === 0 ? 'No groups yet. Invite up to 49 people.' : undefined}
          onPress={() => setIsCreating(true)}
        />
      </ListGroup>
      <SectionHeader title="Join by code" />
      <SingleFieldForm
        label="Join code"
        isLabelHidden
        placeholder="6-character code"
        hint="Members see your name, and your weekly total if you share it."
        schema={inviteCodeSchema}
        autoCapitalize="characters"
        submitLabel="Join group"
        onSubmit={joinGroup}
      />
      <Sheet isVisible={isCreating} title="Start a group" onClose={() => setIsCreating(false)}>
        <SingleFieldForm
          label="Group name"
          placeholder="Early risers"
          schema={groupNameSchema}
          autoFocus
          submitLabel="Create group"
          onSubmit={createGroup}
        />
      </Sheet>
    </>
  );
}

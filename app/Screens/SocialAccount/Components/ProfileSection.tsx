import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { Avatar } from '@Components/Social/Avatar';
import { DisplayNameForm } from '@Components/Social/DisplayNameForm';
import { PendingDeletionBanner } from '@Components/Social/PendingDeletionBanner';
import { SwitchRow } from '@Components/Switch';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { type Account, isSharingTotals } from '@Domain/Social/account';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

export function ProfileSection({ account }: { account: Account }): ReactElement {
  const { socialSession, socialCache } = useStores();
  const [isRenaming, setIsRenaming] = useState(false);
  const { displayName, email } = account.profile;

  function finishRenaming(): void {
    setIsRenaming(false);
    void socialCache.refresh();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={displayName ?? 'Add a name'}
          subtitle={email}
          aria-label={`${displayName ?? 'No name'}, ${email}. Change name`}
          leading={<Avatar name={displayName ?? email} isCurrentUser />}
          onPress={() => setIsRenaming(true)}
        />
      </ListGroup>
      <SectionHeader title="Sharing" />
      <ListGroup>
        <SwitchRow
          icon={Trophy}
          title="Share my weekly total"
          subtitle="Your groups and partners see your minutes of focus"
          value={isSharingTotals(account)}
          onChange={(isSharing) => trySave(() => socialSession.setSharing(isSharing))}
        />
      </ListGroup>
      <PendingDeletionBanner account={account} />
      <Text variant="detail" tone="secondary">
        Turning this off deletes the totals you have shared. Other people never see your email
        address.
      </Text>
      <Sheet isVisible={isRenaming} title="Change name" onClose={() => setIsRenaming(false)}>
        <DisplayNameForm submitLabel="Save" onSaved={finishRenaming} />
      </Sheet>
    </>
  );
}

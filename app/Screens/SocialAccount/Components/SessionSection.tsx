import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { tryAction } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { type Account, isTotalDeletionPending } from '@Domain/Social/account';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import { useDialog } from '@Hooks/useDialog';
import { formatCount } from '@Utils/formatCount';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

function describeSignOut(account: Account): string {
  const sentences = ['All uploads stop. Your groups and partners are kept for when you return.'];
  if (account.queuedPlans.length > 0) {
    sentences.push(`${formatCount(account.queuedPlans.length, 'waiting plan')} won’t be sent.`);
  }
  if (isTotalDeletionPending(account)) {
    sentences.push(
      'Your shared totals haven’t been deleted yet. If you sign out now, they stay on the server and sharing stays on for your account.',
    );
  }
  return sentences.join('\n\n');
}

export function SessionSection({ account }: { account: Account }): ReactElement {
  const { socialSession } = useStores();
  const dialog = useDialog();
  const { isPending, runAction } = useSocialAction();

  async function signOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message: describeSignOut(account),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await tryAction(socialSession.signOut, 'Couldn’t sign you out. Try again.');
    }
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message:
        'Your name, totals, memberships, partners and shared plans are deleted from the server for good. Your tasks and history on this phone stay.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(socialSession.deleteAccount, 'Your account has been deleted');
    }
  }

  return (
    <>
      <SectionHeader title="Leaving" />
      <ListGroup>
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          isDisabled={isPending}
          onPress={signOut}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={isPending ? 'Deleting…' : 'Delete account'}
          trailing={null}
          isDisabled={isPending}
          onPress={deleteAccount}
        />
      </ListGroup>
    </>
  );
}

import { Dialog } from '@Components/Dialog/Dialog';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

/** Tells the user, once and above any screen, that stored records were quarantined. */
export function UnreadableDataNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { quarantine } = useStores().database;
  const hasUnseenRecords = useStore(quarantine.notice);
  // Storage that cannot record the dismissal must not leave a modal dialog over the launcher.
  const [hasDismissalFailed, setHasDismissalFailed] = useState(false);

  function dismissNotice(): void {
    setHasDismissalFailed(!trySave(() => quarantine.dismissNotice()));
  }

  function openBackup(): void {
    dismissNotice();
    navigation.navigate('Backup');
  }

  if (!hasUnseenRecords || hasDismissalFailed) {
    return null;
  }
  return (
    <Dialog
      icon={TriangleAlert}
      title="Some data couldn’t be read"
      message="Evenhour set the damaged records aside, unchanged, and loaded everything else. In Backup you can save them to a file, or restore an earlier backup."
      actions={[{ label: 'Open Backup', onPress: openBackup }]}
      cancelLabel="Dismiss"
      onCancel={dismissNotice}
    />
  );
}

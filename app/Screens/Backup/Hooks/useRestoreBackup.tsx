import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { useStrictModeGuard } from '@Hooks/Blocker/useStrictModeGuard';
import { useDialog } from '@Hooks/useDialog';
import type { ValidatedBackup } from '@Stores/Backup/backupStore';

import { RestoreDialog } from '../Components/RestoreDialog';
import { describeReadError } from '../describeReadError';
import { type BusyAction, useBusyAction, waitForFrame } from './useBusyAction';

const RESTORE_FAILED_MESSAGE =
  'Couldn’t restore, so nothing was changed. Free some storage and try again.';

/** Picks a file, validates it, asks for confirmation, applies the Strict Mode guard and restores. */
export function useRestoreBackup(): BusyAction {
  const stores = useStores();
  const { documents } = useServices();
  const dialog = useDialog();
  const guardChange = useStrictModeGuard();

  async function pickBackup(): Promise<ValidatedBackup | null> {
    try {
      const pickedDocument = await documents.pickDocument();
      return pickedDocument && (await stores.backup.readBackup(pickedDocument));
    } catch (error) {
      await dialog.choose({
        title: 'Can’t restore this file',
        message: `${describeReadError(error)}\n\nNothing on this phone was changed.`,
        choices: [],
        cancelLabel: 'OK',
      });
      return null;
    }
  }

  async function confirmRestore(backup: ValidatedBackup): Promise<boolean> {
    const storedCounts = stores.backup.countStoredRecords();
    const isConfirmed = await dialog.present<boolean>((resolve) => (
      <RestoreDialog backup={backup} storedCounts={storedCounts} onAnswer={resolve} />
    ));
    return isConfirmed === true && guardChange({ type: 'restoreBackup' });
  }

  return useBusyAction(async () => {
    const backup = await pickBackup();
    if (backup === null || !(await confirmRestore(backup))) {
      return;
    }
    await waitForFrame();
    if (trySave(() => stores.backup.restore(backup), RESTORE_FAILED_MESSAGE)) {
      showToast('Backup restored');
    }
  });
}

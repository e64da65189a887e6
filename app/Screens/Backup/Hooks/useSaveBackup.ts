import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { BackupError } from '@Domain/Backup/BackupError';
import { MAX_BACKUP_MEGABYTES } from '@Domain/Backup/backupFile';
import { formatCount } from '@Utils/formatCount';

import { type BusyAction, useBusyAction, waitForFrame } from './useBusyAction';

const TOO_LARGE_MESSAGE = `The backup would be over ${MAX_BACKUP_MEGABYTES} MB. Try without usage history.`;
const SAVE_FAILED_MESSAGE =
  'Couldn’t save the backup. Check the free space, or pick another folder.';

export function useSaveBackup(includesUsageHistory: boolean): BusyAction {
  const { backup, lastBackupDate, clock } = useStores();
  const { documents } = useServices();

  async function saveBackup(): Promise<void> {
    const { file, damagedRecordCount } = backup.createBackup(includesUsageHistory);
    if (!(await documents.saveDocument(file))) {
      return;
    }
    const isDateSaved = trySave(
      () => lastBackupDate.save(clock.getState().date),
      'The backup is saved, but its date couldn’t be noted here.',
    );
    if (isDateSaved) {
      showToast(
        damagedRecordCount === 0
          ? 'Backup saved'
          : `Backup saved, without ${formatCount(damagedRecordCount, 'unreadable record')}`,
      );
    }
  }

  return useBusyAction(async () => {
    await waitForFrame();
    await saveBackup().catch((error: unknown) => {
      console.warn('Could not save the backup', error);
      showToast(error instanceof BackupError ? TOO_LARGE_MESSAGE : SAVE_FAILED_MESSAGE, {
        isError: true,
      });
    });
  });
}

import { buildBackupText } from '../../test/factories/backup';
import { captureScene } from '../support/captureScene';
import { pickBackupFile } from '../support/pickBackupFile';

const BACKUP = { route: ['Backup'] };

captureScene('backup', BACKUP);
captureScene('backup-confirm', BACKUP, ({ page }) =>
  pickBackupFile(page, buildBackupText({ createdOn: '2026-11-03' })),
);
captureScene('backup-refused', BACKUP, ({ page }) =>
  pickBackupFile(page, buildBackupText().slice(0, -20)),
);
captureScene('backup-unreadable-data', BACKUP, async ({ phone, page }) => {
  await phone.evaluate(({ stores }) => {
    stores.lastBackupDate.save('2026-11-03');
    stores.database.quarantine.add('scratchNote', '{"text":"Buy');
  });
  await page.getByRole('button', { name: 'Open Backup' }).click();
});

import { buildBackupText } from '../test/factories/backup';
import { addTasks } from './support/addTasks';
import { pickBackupFile } from './support/pickBackupFile';
import { expect, test } from './support/test';

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: ['Backup'] });
  await addTasks(phone, [{ title: 'In the backup' }]);
});

test('a restore brings back the saved plan, also after a restart', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Save a backup' }).click();
  await phone.answerSystemDialog('Save');
  await expect(page.getByText('Last backup: today')).toBeVisible();
  const [file] = await phone.evaluate(({ device }) => device.documents.listSavedFiles());
  await addTasks(phone, [{ title: 'Added later' }]);

  await pickBackupFile(page, file.content);
  await page.getByRole('button', { name: 'Replace my data' }).click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await phone.reload();
  await phone.navigate('Plan');

  await expect(page.getByRole('button', { name: /^In the backup/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Added later/ })).toHaveCount(0);
});

test('a truncated file is refused with its cause', async ({ page }) => {
  await pickBackupFile(page, buildBackupText().slice(0, -20));

  await expect(page.getByText('This backup is incomplete or damaged.')).toBeVisible();
});

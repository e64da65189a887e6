import type { Page } from '@playwright/test';

/** Starts a restore on the Backup screen and answers the simulated file picker. */
export async function pickBackupFile(page: Page, content: string): Promise<void> {
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  await page.locator('input[type=file]').setInputFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

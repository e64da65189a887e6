import type { Page } from '@playwright/test';

/** The click waits for the dialog to fade in: a hidden field cannot take the keyboard focus. */
export async function typePhrase(page: Page, phrase: string): Promise<void> {
  const field = page.getByLabel('Confirmation phrase');
  await field.click();
  await field.pressSequentially(phrase);
}

import { createOutrightRule } from '@Domain/Blocker/blockRule';

import { expect, test } from './support/test';

test('a blocked short-form viewer offers a return to its app', async ({ phone, page }) => {
  const rule = createOutrightRule('shorts', { type: 'shortForm', surface: 'any' }, 'always');
  await phone.open();
  await phone.evaluate(({ stores }, newRule) => stores.blockRules.upsert(newRule), rule);
  await phone.openApp('Video');
  await page.getByRole('button', { name: 'Watch short videos' }).click();
  await page.getByRole('button', { name: 'Back to Video' }).click();

  await expect(page.getByRole('region', { name: 'Video app' })).toBeVisible();
});

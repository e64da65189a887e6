import { expect, test } from './support/test';
import { typePhrase } from './support/typePhrase';

test('a new limit blocks the app once it is used up', async ({ phone, page }) => {
  await phone.open({ route: ['Blocker'] });
  await page.getByRole('button', { name: 'Add rule' }).click();
  await page.getByRole('button', { name: 'Choose an app' }).click();
  await page.getByLabel('Search apps').fill('video');
  await page.getByRole('radio', { name: 'Video', exact: true }).click();
  await page.getByRole('radio', { name: '15m' }).click();
  await page.getByRole('button', { name: 'Save rule' }).click();
  await expect(page.getByText('15m left of 15m')).toBeVisible();

  await phone.openApp('Video');
  await phone.advanceTime({ minutes: 15 });

  await expect(page.getByRole('region', { name: 'Block screen' })).toContainText(
    'Video is done for today',
  );
});

test('Strict Mode turns a rule off only for a typed phrase', async ({ phone, page }) => {
  const phrase = 'I am choosing to give up my focus for now';
  await phone.open({ dataSet: 'sample', route: ['Blocker'] });
  await page.getByRole('switch', { name: 'Strict Mode' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('switch', { name: 'Feed rule' }).click();

  await page.getByLabel('Confirmation phrase').fill(phrase);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await typePhrase(page, phrase);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByRole('switch', { name: 'Feed rule' })).not.toBeChecked();
});

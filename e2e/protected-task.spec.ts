import { CONFIRMATION_PHRASE } from '../app/Domain/Blocker/confirmationPhrase';
import { buildRule } from '../test/factories/blocker';
import { expect, test } from './support/test';
import { typePhrase } from './support/typePhrase';

const getBlockScreen = (page) => page.getByRole('region', { name: 'Block screen' });

/** Plans a protected task for 11:00-12:00, with a rule that blocks Video only during focus. */
test.beforeEach(async ({ phone, page }) => {
  await phone.open({ route: ['Plan'] });
  await phone.evaluate(
    ({ stores }, rule) => stores.blockRules.upsert(rule),
    buildRule({ activeDuring: 'focusOnly' }),
  );
  await page.getByRole('button', { name: 'Add a task at 11:00' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write chapter 4');
  await page.getByRole('radio', { name: 'Focus', exact: true }).click();
  await page.getByRole('switch', { name: 'Protect this task' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Write chapter 4.*Protected/ })).toBeVisible();
});

test('blocks from its start, and the block screen names it', async ({ phone, page }) => {
  await phone.openApp('Video');
  await expect(page.getByRole('region', { name: 'Video app' })).toBeVisible();

  await phone.advanceTime({ minutes: 48 });

  await expect(getBlockScreen(page)).toContainText('Write chapter 4');
});

test('stops blocking at its end', async ({ phone, page }) => {
  await phone.advanceTime({ minutes: 108 });

  await phone.openApp('Video');

  await expect(page.getByRole('region', { name: 'Video app' })).toBeVisible();
});

test('needs the phrase to be completed early in Strict Mode', async ({ phone, page }) => {
  await phone.evaluate(({ stores }) => stores.blocker.setStrictMode(true));
  await phone.advanceTime({ minutes: 60 });

  await page.getByRole('checkbox', { name: 'Done: Write chapter 4' }).click();
  await typePhrase(page, CONFIRMATION_PHRASE);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await phone.openApp('Video');

  await expect(page.getByRole('region', { name: 'Video app' })).toBeVisible();
});

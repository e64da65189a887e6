import { getButton } from './support/buttons';
import { expect, test } from './support/test';

test.beforeEach(async ({ phone, page }) => {
  await phone.open({ route: ['AppList'] });
  await phone.longPress(getButton(page, 'Chat'));
  await getButton(page, 'Launch delay').click();
  await getButton(page, 'Save delay').click();
  await getButton(page, 'Chat').click();
  await expect(page.getByRole('timer', { name: '10 seconds' })).toBeVisible();
});

test('Open appears when the countdown ends, and opens the app', async ({ phone, page }) => {
  await expect(getButton(page, 'Open')).toBeHidden();
  await phone.advanceTime({ seconds: 10 });

  await getButton(page, 'Open').click();

  await expect(page.getByRole('region', { name: 'Chat app' })).toBeVisible();
});

test('Not now returns to Home at once and records a dismissed open', async ({ phone, page }) => {
  await getButton(page, 'Not now').click();

  await expect.poll(() => phone.getRouteName()).toBe('Home');
  expect(
    await phone.evaluate(({ stores }) => stores.usage.stoppedOpens.read('2027-01-12')),
  ).toMatchObject([{ type: 'dismissedOpen', packageName: 'com.example.chat' }]);
});

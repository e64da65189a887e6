import { getButton } from './support/buttons';
import { expect, test } from './support/test';

test('a new user pins, plans, blocks and focuses, and a restart loses nothing', async ({
  phone,
  page,
}) => {
  test.slow();
  const blockScreen = page.getByRole('region', { name: 'Block screen' });
  await phone.open({ permissions: 'none', isOnboardingComplete: false });

  await test.step('grant the home role and the blocking permissions', async () => {
    await getButton(page, 'Continue').click();
    await getButton(page, 'Set as home app').click();
    await phone.answerSystemDialog('Allow');
    await getButton(page, 'Continue').click();
    await getButton(page, 'Allow App detection').click();
    await getButton(page, 'I agree').click();
    await phone.answerSystemDialog('Allow');
    await getButton(page, 'Allow Display over apps').click();
    await phone.answerSystemDialog('Allow');
    await getButton(page, 'Skip').click();
  });

  await test.step('pin one app and block another during focus', async () => {
    await getButton(page, 'All apps').click();
    await phone.longPress(getButton(page, 'Books'));
    await getButton(page, 'Pin to Home').click();
    await page.getByRole('searchbox').fill('video');
    await phone.longPress(getButton(page, 'Video'));
    await getButton(page, 'Block').click();
    await page.getByRole('button', { name: 'During focus' }).click();
    await phone.pressHome();
  });

  await test.step('plan a task', async () => {
    await getButton(page, 'Plan').click();
    await getButton(page, 'Add a task at 12:00').click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Write chapter 4');
    await page.getByRole('button', { name: 'Save' }).click();
    await phone.pressHome();
  });

  await test.step('start a session and open the blocked app', async () => {
    await getButton(page, 'Focus').click();
    await getButton(page, 'Start').click();
    await phone.pressHome();
    await getButton(page, 'All apps').click();
    await page.getByRole('searchbox').fill('video');
    await page.getByRole('button', { name: /^Video/ }).click();
    await expect(blockScreen).toContainText('Video can wait');
    await getButton(page, 'Go home').click();
  });

  await test.step('find everything after a restart', async () => {
    await phone.advanceTime({ minutes: 10 });
    await phone.reload();
    await expect(getButton(page, 'Books')).toBeVisible();
    await expect(page.getByText('Write chapter 4')).toBeVisible();
    await expect(page.getByText('15:00')).toBeVisible();
    await phone.openApp('Video');
    await expect(blockScreen).toBeVisible();
  });
});

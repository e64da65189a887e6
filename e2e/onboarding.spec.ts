import { getButton } from './support/buttons';
import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.open({ permissions: 'none', isOnboardingComplete: false }));

test('the choices of every step apply on Home, across a restart', async ({ phone, page }) => {
  await getButton(page, 'Continue').click();
  await getButton(page, 'Set as home app').click();
  await phone.answerSystemDialog('Allow');
  await page.getByRole('heading', { name: 'This is your new home screen.' }).waitFor();
  await phone.reload();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Allow Usage access').click();
  await phone.answerSystemDialog('Allow');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Camera' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('searchbox').fill('video');
  await page.getByRole('checkbox', { name: 'Video' }).click();
  await getButton(page, 'Finish').click();

  await expect(getButton(page, 'Camera')).toBeVisible();
  await expect(page.getByText(/blocking is off/i)).toBeVisible();
  await expect(getButton(page, 'Set as home app')).toBeHidden();
});

test('a swipe shows the next step and Back the previous one', async ({ phone, page }) => {
  await page.getByRole('progressbar', { name: 'Step 1 of 5' }).waitFor();

  await phone.swipe('left');
  await expect(page.getByRole('progressbar', { name: 'Step 2 of 5' })).toBeVisible();

  await phone.pressBack();
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 5' })).toBeVisible();
});

test('skipped onboarding does not return after a restart', async ({ phone, page }) => {
  await getButton(page, 'Skip').click();

  await phone.reload();

  await expect(getButton(page, 'All apps')).toBeVisible();
});

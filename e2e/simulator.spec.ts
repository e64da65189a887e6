import { expect, test } from './support/test';

test('delivers the Back button to the app', async ({ phone, page }) => {
  await phone.open({ route: ['Settings'] });

  await page.getByTitle('System back').click();

  await expect.poll(() => phone.getRouteName()).toBe('Home');
});

test('leaves another app with the Home button', async ({ phone, page }) => {
  await phone.open();
  await phone.openApp('Video');
  await expect(page.getByRole('region', { name: 'Video app' })).toBeVisible();

  await page.getByTitle('System home').click();

  await expect(page.getByRole('region', { name: 'Video app' })).toBeHidden();
});

test('keeps storage and the clock across a reload', async ({ phone }) => {
  await phone.open();
  await phone.evaluate(({ stores }) => stores.theme.save('light'));
  await phone.advanceTime({ days: 1 });

  await phone.reload();

  const state = await phone.evaluate(({ stores }) => ({
    theme: stores.theme.getState(),
    date: stores.clock.getState().date,
  }));
  expect(state).toEqual({ theme: 'light', date: '2027-01-13' });
});

test('returns the time that is chosen in the system picker', async ({ phone }) => {
  await phone.open();
  const pickedMinute = phone.evaluate(({ device }) => device.dateTimePicker.pickTime(540));

  await phone.answerPicker('23:30');

  expect(await pickedMinute).toBe(1410);
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('rotates the phone from the control panel', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Landscape' }).click();

    await expect(page.getByTitle('Phone')).toHaveCSS('width', '844px');
  });
});

test('sends no click after a long press', async ({ phone, page }) => {
  await phone.open({ route: ['Settings'] });

  await phone.longPress(page.getByTitle('System back'));

  expect(await phone.getRouteName()).toBe('Settings');
});

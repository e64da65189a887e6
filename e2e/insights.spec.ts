import { expect, test } from './support/test';

test('counts a visit, and sets a limit from the top apps', async ({ phone, page }) => {
  await phone.open();
  await phone.openApp('Video');
  await phone.advanceTime({ minutes: 20 });
  await phone.pressHome();
  await phone.navigate('Insights');

  await page.getByRole('button', { name: 'Video, 20m, 1 open. Set limit' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Video, 20m.*daily limit$/ })).toBeVisible();
});

test('shows the value under a drag across the chart', async ({ phone, page }) => {
  await phone.open({ dataSet: 'sample', route: ['Insights'] });
  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Previous week' }).click();

  await phone.drag(page.getByRole('slider', { name: 'Screen time by day' }), { x: 140, y: 0 });

  await expect(page.getByText(/^Sun 10 Jan · /)).toBeVisible();
});

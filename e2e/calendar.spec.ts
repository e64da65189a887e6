import { addTasks } from './support/addTasks';
import { expect, test } from './support/test';

const getBlock = (page, weekday) =>
  page.getByRole('button', { name: weekday }).getByText('Standup');

test.beforeEach(async ({ phone }) => {
  await phone.open({ route: ['Plan'] });
  await addTasks(phone, [{ title: 'Standup', startMinute: 1140, repeatWeekdays: [2, 4] }]);
});

test('the week opens at its first task', async ({ page }) => {
  await page.getByRole('radio', { name: 'Week' }).click();

  await expect(getBlock(page, 'Tuesday')).toBeInViewport();
});

test('a tap on a block of the week opens its day', async ({ page }) => {
  await page.getByRole('radio', { name: 'Week' }).click();

  await getBlock(page, 'Thursday').click();

  await expect(page.getByRole('heading', { name: 'Thu 14 Jan' })).toBeVisible();
});

test('a swipe shows the next month', async ({ phone, page }) => {
  await page.getByRole('radio', { name: 'Month' }).click();

  await phone.swipe('left');

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('a month of the year enlarges to full-size days', async ({ page }) => {
  await page.getByRole('radio', { name: 'Year' }).click();
  await page.getByRole('button', { name: /^March: / }).click();

  await page.getByRole('button', { name: /^Wednesday, 31 March/ }).click();

  await expect(page.getByRole('heading', { name: 'Wed 31 Mar' })).toBeVisible();
});

test('the plan is shared as a calendar file', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Share plan' }).click();

  await page.getByRole('button', { name: 'Share as calendar file' }).click();

  await expect
    .poll(() => phone.evaluate(({ device }) => device.share.sharedFiles[0]?.content))
    .toContain('SUMMARY:Standup');
});

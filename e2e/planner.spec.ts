import { addTasks } from './support/addTasks';
import { expect, test } from './support/test';

const getBlock = (page, label) => page.getByRole('button', { name: label });

const getStartMinute = (phone) =>
  phone.evaluate(({ stores }) => stores.tasks.getTasksOnDate('2027-01-12')[0].startMinute);

test.beforeEach(({ phone }) => phone.open({ route: ['Plan'] }));

test('the timeline opens at the current time', async ({ page }) => {
  await expect(page.getByLabel('Now, 10:12')).toBeInViewport();
});

test('the timeline is at the current time after hours in the background', async ({
  phone,
  page,
}) => {
  await phone.evaluate(({ device }) => device.lifecycle.pause());
  await phone.advanceTime({ hours: 10 });

  await phone.evaluate(({ device }) => device.lifecycle.resume());

  await expect(page.getByLabel('Now, 20:12')).toBeInViewport();
});

test('the timeline is at the current time after hours on another tab', async ({ phone, page }) => {
  await page.getByRole('tab', { name: 'Focus' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await phone.advanceTime({ hours: 10 });

  await page.getByRole('tab', { name: 'Plan' }).click();

  await expect(page.getByLabel('Now, 20:12')).toBeInViewport();
});

test('a tap on a slot plans a task that survives a restart', async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Add a task at 12:00' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write chapter 4');
  await page.getByRole('radio', { name: '1h 30m' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await phone.reload();
  await phone.navigate('Plan');

  await expect(getBlock(page, 'Write chapter 4, 12:00 – 13:30')).toBeVisible();
});

test('a swipe shows the next day', async ({ phone, page }) => {
  await phone.swipe('left');

  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
});

test('a task that is added out of view is scrolled into view', async ({ phone, page }) => {
  await addTasks(phone, [{ startMinute: 1320 }]);

  await expect(getBlock(page, 'Design review')).toBeInViewport();
});

test.describe('a long press and drag', () => {
  test.beforeEach(({ phone }) => addTasks(phone, [{ startMinute: 660 }]));

  test('moves a task, and Undo moves it back', async ({ phone, page }) => {
    await phone.drag(getBlock(page, 'Design review'), { x: 0, y: 90 }, { afterLongPress: true });
    await expect(getBlock(page, 'Design review, 12:15 – 13:15')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getBlock(page, 'Design review, 11:00 – 12:00')).toBeVisible();
  });

  test('on the bottom edge resizes a task', async ({ phone, page }) => {
    const { x, y, height } = await getBlock(page, 'Design review').boundingBox();

    await phone.drag({ x: x + 80, y: y + height - 6 }, { x: 0, y: 36 }, { afterLongPress: true });

    await expect(getBlock(page, 'Design review, 11:00 – 12:30')).toBeVisible();
  });

  test('scrolls the timeline while held at its edge', async ({ phone, page }) => {
    await getBlock(page, 'Design review').hover();
    await page.mouse.down();
    await expect
      .poll(() => phone.evaluate(({ device }) => device.haptics.playedEffects))
      .toContain('impact');

    await page.mouse.move(200, 740, { steps: 5 });
    await expect(page.locator('input[readonly]')).toHaveValue('23:00');
    await page.mouse.up();

    await expect.poll(() => getStartMinute(phone)).toBe(1380);
  });
});

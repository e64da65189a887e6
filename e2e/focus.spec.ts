import { expect, test } from './support/test';

test('dragging the dial sets the session length', async ({ phone, page }) => {
  await phone.open({ route: ['Focus'] });
  const dial = page.getByRole('slider', { name: 'Session length' });
  await dial.hover();
  const { x, y, width } = await dial.boundingBox();
  const radius = width / 2 - 15;

  await phone.drag({ x: x + width / 2 + radius, y: y + width / 2 }, { x: -radius, y: radius });

  await expect(dial).toHaveAttribute('aria-valuenow', '60');
});

test('tapping the centre of the dial keeps the session length', async ({ phone, page }) => {
  await phone.open({ route: ['Focus'] });
  const dial = page.getByRole('slider', { name: 'Session length' });

  await dial.tap();

  await expect(dial).toHaveAttribute('aria-valuenow', '25');
});

test('a session blocks an app until it completes, then offers a break', async ({ phone, page }) => {
  await phone.open({ dataSet: 'sample', route: ['Focus'] });
  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await phone.openApp('News');
  await expect(page.getByRole('region', { name: 'Block screen' })).toContainText('News can wait');

  await page.getByRole('button', { name: 'Go home' }).click();
  await phone.advanceTime({ minutes: 25 });
  await phone.navigate('Focus');
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByRole('button', { name: 'Take a 5-minute break' }).click();
  await expect(page.getByRole('timer')).toHaveText('5:00');

  await phone.openApp('News');
  await expect(page.getByRole('region', { name: 'News app' })).toBeVisible();
});

test('a session continues after the app restarts', async ({ phone, page }) => {
  await phone.open({ route: ['Focus'] });
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await phone.advanceTime({ minutes: 10 });

  await phone.reload();
  await phone.navigate('FocusSession');

  await expect(page.getByRole('timer')).toHaveText('15:00');
});

test('a toast leaves the Start button uncovered', async ({ phone, page }) => {
  await phone.open({ route: ['Focus'] });
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write chapter 4');

  await page.getByRole('button', { name: 'Save' }).click();

  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.hover();
  const undoBox = await undoButton.boundingBox();
  const startBox = await page.getByRole('button', { name: 'Start', exact: true }).boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(startBox.y);
});

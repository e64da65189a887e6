import { getButton } from './support/buttons';
import { expect, test } from './support/test';

const countLaunches = (phone) =>
  phone.evaluate(({ device }) => device.installedApps.launchedApps.length);

test.describe('Home gestures', () => {
  test.beforeEach(({ phone }) => phone.open({ dataSet: 'sample' }));

  test('a swipe up from a pin opens the App List and launches nothing', async ({ phone, page }) => {
    await phone.swipe('up', getButton(page, 'Maps'));

    await expect(page.getByRole('searchbox')).toBeVisible();
    expect(await countLaunches(phone)).toBe(0);
  });

  test('a swipe right from a pin opens the Widget Panel', async ({ phone, page }) => {
    await phone.swipe('right', getButton(page, 'Maps'));

    await expect(page.getByRole('heading', { name: 'Widgets' })).toBeVisible();
  });

  test('a swipe down opens the notification shade', async ({ phone }) => {
    await phone.swipe('down');

    await expect
      .poll(() => phone.evaluate(({ device }) => device.systemScreens.requests))
      .toEqual([{ type: 'notificationShade' }]);
  });

  test('a long press on a pin opens Home Settings and launches nothing', async ({
    phone,
    page,
  }) => {
    await phone.longPress(getButton(page, 'Phone'));

    await expect(page.getByRole('heading', { name: 'Home look' })).toBeVisible();
    expect(await countLaunches(phone)).toBe(0);
  });

  test('a tap on a pin opens its app', async ({ page }) => {
    await getButton(page, 'Maps').tap();

    await expect(page.getByRole('region', { name: 'Maps app' })).toBeVisible();
  });
});

test('Home keeps its layout while Home Settings is open', async ({ phone, page }) => {
  await phone.open({ dataSet: 'sample' });
  const expectedBox = await getButton(page, 'Phone').boundingBox();

  await phone.longPress({ x: 300, y: 60 });

  await page.getByRole('heading', { name: 'Home look' }).waitFor();
  expect(await getButton(page, 'Phone').boundingBox()).toEqual(expectedBox);
});

test('Home Settings stays in view after a rotation', async ({ phone, page }) => {
  await phone.open({ route: ['Home', { opensHomeLook: true }] });
  await expect(getButton(page, 'All settings')).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByText('Text size')).toBeInViewport();
});

test('eight pins fit above the links on a small phone at the largest sizes', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open({ dataSet: 'sample', fontScale: 1.6, permissions: 'none' });

  await phone.evaluate(({ stores, device }) => {
    stores.launcherPrefs.updateHomeLook({ fontScale: 1.6 });
    stores.launcherPrefs.pinApp(device.installedApps.getApp('Mail'));
    stores.launcherPrefs.pinApp(device.installedApps.getApp('Music'));
  });

  const lastPin = await getButton(page, 'Music').boundingBox();
  const link = await getButton(page, 'All apps').boundingBox();
  expect(Math.floor(lastPin.y + lastPin.height)).toBeLessThanOrEqual(link.y);
});

test('a drag along the index scrolls the App List', async ({ phone, page }) => {
  await phone.open({ route: ['AppList'] });
  const index = page.getByRole('slider', { name: 'Jump to letter' });
  await index.getByText('W').waitFor();

  await phone.drag(index, { x: 0, y: 200 });

  await expect(getButton(page, 'Weather')).toBeInViewport();
});

test('an app pinned from the App List appears on Home', async ({ phone, page }) => {
  await phone.open({ route: ['AppList'] });
  await phone.longPress(getButton(page, 'Bank'));
  await getButton(page, 'Pin to Home').click();

  await phone.pressHome();

  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(getButton(page, 'Bank')).toBeVisible();
});

test('an app leaves the App List once its uninstall is confirmed', async ({ phone, page }) => {
  await phone.open({ route: ['AppList'] });
  await phone.longPress(getButton(page, 'Bank'));
  await getButton(page, 'Uninstall').click();

  await phone.answerSystemDialog('OK');

  await expect(getButton(page, 'Books')).toBeVisible();
  await expect(getButton(page, 'Bank')).toBeHidden();
});

test('a system widget is added once its binding is accepted', async ({ phone, page }) => {
  await phone.open({ route: ['WidgetPanel'] });
  await getButton(page, 'Add a widget').click();
  await page.getByRole('button', { name: 'Forecast' }).click();

  await phone.answerSystemDialog('Create');

  await expect
    .poll(() => phone.evaluate(({ stores }) => stores.widgets.getState()))
    .toMatchObject([{ kind: 'system', label: 'Forecast' }]);
});

test('a swipe left on the Widget Panel returns to Home', async ({ phone, page }) => {
  await phone.open({ dataSet: 'sample', route: ['WidgetPanel'] });

  await phone.swipe('left', page.getByRole('img', { name: /^Analogue clock/ }));

  await expect.poll(() => phone.getRouteName()).toBe('Home');
});

test('a widget dragged by its handle changes position', async ({ phone, page }) => {
  await phone.open({ dataSet: 'sample', route: ['WidgetPanel'] });
  await getButton(page, 'Edit').click();
  // The list accepts a drag only once it has measured its rows and positioned them absolutely.
  await page
    .locator('[style*="position: absolute"]')
    .filter({ hasText: /^Analogue clock$/ })
    .waitFor();

  await phone.drag(
    getButton(page, 'Reorder Analogue clock'),
    { x: 0, y: 170 },
    { afterLongPress: true },
  );

  await expect
    .poll(() => phone.evaluate(({ stores }) => stores.widgets.getState().map(({ kind }) => kind)))
    .toEqual(['focusPreview', 'scratchpad', 'clock']);
});

import { captureScene } from '../support/captureScene';

const EMPTY_AREA = { x: 300, y: 60 };

const startSession = ({ stores }) =>
  stores.focus.startSession({ plannedMinutes: 25, blockProfileId: 'default', task: null });

const pinEightApps = ({ stores, device }) =>
  ['Authenticator', 'Calendar'].forEach((label) =>
    stores.launcherPrefs.pinApp(device.installedApps.getApp(label)),
  );

const getApp = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) }).last();

async function chooseAppAction({ phone, page }, appLabel, actionLabel) {
  await phone.longPress(getApp(page, appLabel));
  await page.getByRole('button', { name: actionLabel }).click();
}

captureScene('home', {}, async ({ phone }) => {
  await phone.evaluate(startSession);
  await phone.advanceTime({ minutes: 6, seconds: 36 });
});

captureScene('home-first-run', { dataSet: 'empty', permissions: 'none' });

captureScene('home-largest', {}, async ({ phone }) => {
  await phone.evaluate(pinEightApps);
  await phone.evaluate(({ stores }) => stores.launcherPrefs.updateHomeLook({ fontScale: 1.6 }));
});

captureScene('home-every-notice', { permissions: 'none' }, async ({ phone }) => {
  await phone.evaluate(pinEightApps);
  await phone.evaluate(startSession);
  await phone.evaluate(({ stores, device }) => {
    const { launcherPrefs } = stores;
    launcherPrefs.updateHomeLook({ fontScale: 1.6 });
    launcherPrefs.renameApp(device.installedApps.getApp('Maps'), '高德地图');
    launcherPrefs.renameApp(device.installedApps.getApp('Books'), 'كتبي المفضلة');
    launcherPrefs.renameApp(device.installedApps.getApp('Feed'), 'The one that takes all evening');
  });
});

captureScene('home-settings', {}, ({ phone }) => phone.longPress(EMPTY_AREA));

captureScene('home-pin-order', {}, async ({ phone, page }) => {
  await phone.longPress(EMPTY_AREA);
  await page.getByRole('button', { name: 'Pinned apps' }).click();
});

captureScene('home-pin-picker', { dataSet: 'empty' }, async ({ page }) => {
  await page.getByRole('button', { name: 'Pin your essential apps' }).click();
});

captureScene('app-list', { route: ['AppList'] });

captureScene('app-list-search', { route: ['AppList'] }, ({ page }) =>
  page.getByRole('searchbox').fill('ca'),
);

captureScene('app-list-long-labels', { route: ['AppList'] }, ({ phone }) =>
  phone.evaluate(({ stores: { launcherPrefs }, device: { installedApps } }) => {
    launcherPrefs.renameApp(installedApps.getApp('Feed'), 'A feed that takes up the whole evening');
    launcherPrefs.renameApp(installedApps.getApp('Calendar'), 'All of the team’s shared calendars');
    launcherPrefs.renameApp(installedApps.getApp('Maps'), '1 高德地图');
    launcherPrefs.renameApp(installedApps.getApp('Books'), '2 كتبي المفضلة');
  }),
);

captureScene('app-list-no-match', { route: ['AppList'] }, ({ page }) =>
  page.getByRole('searchbox').fill('xyz'),
);

captureScene('app-list-menu', { route: ['AppList'] }, ({ phone, page }) =>
  phone.longPress(getApp(page, 'Bank')),
);

captureScene('app-list-rename', { route: ['AppList'] }, (fixtures) =>
  chooseAppAction(fixtures, 'Bank', 'Rename'),
);

captureScene('app-list-replace-pin', { route: ['AppList'] }, async (fixtures) => {
  await fixtures.phone.evaluate(pinEightApps);
  await chooseAppAction(fixtures, 'Bank', 'Pin to Home');
});

captureScene('app-list-delay', { route: ['AppList'] }, (fixtures) =>
  chooseAppAction(fixtures, 'Bank', 'Launch delay'),
);

captureScene('hidden-apps', { route: ['HiddenApps'] });

captureScene('hidden-apps-empty', { dataSet: 'empty', route: ['HiddenApps'] });

for (const [name, seconds] of [
  ['launch-delay', 3],
  ['launch-delay-finished', 10],
] as const) {
  captureScene(name, {}, async ({ phone, page }) => {
    await phone.evaluate(({ stores }) =>
      stores.launcherPrefs.setLaunchDelay('com.example.books', 10),
    );
    await getApp(page, 'Books').click();
    await page.getByRole('timer').waitFor();
    await phone.advanceTime({ seconds });
    await page.getByRole('timer', { name: `${10 - seconds} seconds`, exact: true }).waitFor();
  });
}

captureScene('widgets', { route: ['WidgetPanel'] });

captureScene('widgets-empty', { dataSet: 'empty', route: ['WidgetPanel'] });

captureScene('widgets-picker', { route: ['WidgetPanel'] }, ({ page }) =>
  page.getByRole('button', { name: 'Add a widget' }).click(),
);

captureScene('widgets-more', { dataSet: 'empty' }, async ({ phone }) => {
  await phone.evaluate(async ({ stores, device }) => {
    for (const clockStyle of ['digital', 'words', 'dayProgress'] as const) {
      stores.widgets.addBuiltInWidget({ kind: 'clock', clockStyle });
    }
    device.systemWidgets.bindDialog.isInteractive = false;
    for (const provider of (await device.systemWidgets.listProviders()).slice(0, 2)) {
      await stores.widgets.addSystemWidget(provider);
    }
    device.systemWidgets.uninstallProvider('music');
  });
  await phone.navigate('WidgetPanel');
});

captureScene('widgets-edit', { route: ['WidgetPanel'] }, async ({ phone, page }) => {
  await page.getByRole('button', { name: 'Add a widget' }).click();
  await page.getByRole('button', { name: 'Forecast' }).click();
  await phone.answerSystemDialog('Create');
  await page.getByRole('button', { name: 'Edit' }).click();
});

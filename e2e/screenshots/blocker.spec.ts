import { captureScene } from '../support/captureScene';

captureScene('blocker', { route: ['Blocker'] });

captureScene('blocker-empty', { dataSet: 'empty', route: ['Blocker'] });

captureScene('blocker-inactive', { permissions: 'none', route: ['Blocker'] });

captureScene('blocker-paused', { route: ['Blocker'] }, ({ page }) =>
  page.getByRole('button', { name: 'Pause for 15 minutes' }).click(),
);

captureScene('blocker-strict-refusal', { route: ['Blocker'] }, async ({ phone, page }) => {
  await phone.evaluate(({ stores }) => {
    stores.blocker.pauseBlocking(15);
    stores.blocker.setStrictMode(true);
  });
  await page.getByRole('button', { name: 'Pause for 15 minutes' }).click();
});

captureScene(
  'blocker-no-usage-access',
  { permissions: { usage: false }, route: ['Blocker'] },
  ({ phone }) =>
    phone.evaluate(({ device }) =>
      device.installedApps.uninstall(device.installedApps.getApp('News')),
    ),
);

captureScene('rule-new', { route: ['RuleEditor'] }, ({ page }) =>
  page.getByRole('button', { name: 'Save rule' }).click(),
);

captureScene('rule-app-picker', { route: ['RuleEditor'] }, ({ page }) =>
  page.getByRole('button', { name: 'Choose an app' }).click(),
);

captureScene('rule-schedule', { route: ['RuleEditor', { ruleId: 'news-rule' }] });

captureScene('rule-short-form', { route: ['RuleEditor', { ruleId: 'short-form-rule' }] });

captureScene('profile', { route: ['BlockProfileEditor', { profileId: 'deep-work' }] });

captureScene('profile-default', { route: ['BlockProfileEditor', { profileId: 'default' }] });

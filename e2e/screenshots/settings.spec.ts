import { captureScene } from '../support/captureScene';
import type { OpenOptions } from '../support/Phone';

const FRESH_INSTALL: OpenOptions = {
  dataSet: 'empty',
  permissions: 'none',
  isOnboardingComplete: false,
};

const showStep = (phone, stepIndex) =>
  phone.evaluate(
    ({ stores }, index) => stores.onboarding.save({ stepIndex: index, isComplete: false }),
    stepIndex,
  );

captureScene('onboarding-purpose', FRESH_INSTALL);

captureScene('onboarding-home', FRESH_INSTALL, ({ phone }) => showStep(phone, 1));

captureScene('onboarding-home-granted', { ...FRESH_INSTALL, permissions: 'all' }, ({ phone }) =>
  showStep(phone, 1),
);

captureScene('onboarding-permissions', FRESH_INSTALL, ({ phone }) => showStep(phone, 2));

captureScene('onboarding-pins', FRESH_INSTALL, async ({ phone, page }) => {
  await showStep(phone, 3);
  await page.getByRole('checkbox', { name: 'Camera' }).click();
});

captureScene('onboarding-distractions', FRESH_INSTALL, async ({ phone, page }) => {
  await showStep(phone, 4);
  await page.getByRole('checkbox', { name: 'Chat' }).first().click();
});

captureScene(
  'permissions',
  { route: ['Permissions'], permissions: { notificationListener: false, microphone: false } },
  ({ phone }) =>
    phone.evaluate(({ device }) => device.permissions.setGranted('accessibility', false)),
);

captureScene('permissions-detail', { route: ['Permissions'] }, ({ page }) =>
  page.getByRole('button', { name: 'App detection, Granted' }).click(),
);

captureScene('permissions-consent', { route: ['Permissions'], permissions: 'none' }, ({ page }) =>
  page.getByRole('button', { name: 'Allow App detection' }).click(),
);

captureScene(
  'permissions-restricted',
  { route: ['Permissions'], permissions: 'none' },
  ({ page }) => page.getByRole('button', { name: 'Is Android’s switch greyed out?' }).click(),
);

captureScene('settings', { route: ['Settings'] });

captureScene('privacy', { route: ['Privacy'] });

captureScene('about', { route: ['About'] });

captureScene('unreadable-data', {}, ({ phone }) =>
  phone.evaluate(({ stores }) => stores.database.quarantine.add('blockRules', 'not JSON')),
);

// An unknown theme makes the theme provider throw during render.
captureScene('recovery', {}, ({ phone }) =>
  phone.evaluate(({ stores }) => stores.theme.save('invalid')),
);

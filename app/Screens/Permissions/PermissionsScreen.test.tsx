import { pressByRole } from '@test/interactions/controls';
import { confirmPhrase } from '@test/interactions/strictMode';
import { renderApp, type RenderAppOptions, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const renderPermissions = (options: RenderAppOptions = {}) =>
  renderApp({ route: ['Permissions'], ...options });

const getRow = (name) => screen.getByRole('button', { name });

describe('the list', () => {
  it('counts the granted permissions', async () => {
    await renderPermissions({ permissions: { usage: false, overlay: false } });

    expect(screen.getByText('6 of 8 granted')).toBeOnTheScreen();
  });

  it('shows a permission that was never granted as missing', async () => {
    await renderPermissions({ permissions: { usage: false } });

    expect(getRow(/^Usage access, Missing/)).toBeOnTheScreen();
  });

  it('shows a permission that was removed while the app was closed as revoked', async () => {
    const app = await renderPermissions();
    app.kill();
    await app.device.permissions.setGranted('usage', false);

    await app.restart(['Permissions']);

    expect(getRow(/^Usage access, Revoked/)).toBeOnTheScreen();
  });

  it('shows a grant from the system settings on resume', async () => {
    const app = await renderPermissions({ permissions: 'none' });

    await runAndSettle(() => app.device.permissions.setGranted('overlay', true));

    expect(getRow(/^Display over apps, Granted/)).toBeOnTheScreen();
  });

  it('requests the permission whose Allow button is pressed', async () => {
    const app = await renderPermissions({ permissions: 'none' });

    await pressByRole('button', 'Allow Exact alarms');

    expect(app.device.permissions.dialog.requests).toEqual([
      { key: 'exactAlarms', source: 'request' },
    ]);
  });

  it('reports a system page that does not open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await renderPermissions({ permissions: 'none' });
    jest.spyOn(app.device.permissions, 'request').mockRejectedValue(new Error('No activity'));

    await pressByRole('button', 'Allow Usage access');

    expect(screen.getByText('Couldn’t open that setting.')).toBeOnTheScreen();
  });

  it('opens App info from the restricted settings help', async () => {
    const app = await renderPermissions({ permissions: 'none' });
    await pressByRole('button', 'Is Android’s switch greyed out?');

    await pressByRole('button', 'Open App info');

    expect(app.device.systemScreens.requests).toEqual([{ type: 'ownAppInfo' }]);
  });
});

describe('the microphone row', () => {
  it('reads "Asked on first use" before the first request', async () => {
    await renderPermissions({ permissions: 'none' });

    expect(getRow(/^Microphone, Asked on first use/)).toBeOnTheScreen();
  });

  it('reads "Missing" after a refused request', async () => {
    const app = await renderPermissions({ permissions: 'none' });
    app.device.permissions.dialog.setNextResponse(false);

    await runAndSettle(() => app.stores.permissions.request('microphone'));

    expect(getRow(/^Microphone, Missing/)).toBeOnTheScreen();
  });
});

describe('the detail sheet', () => {
  it('lists the features that the permission enables', async () => {
    await renderPermissions();

    await pressByRole('button', /^Usage access, Granted/);

    expect(screen.getByText('Daily time limits')).toBeOnTheScreen();
  });

  it('opens the system page of a granted permission', async () => {
    const app = await renderPermissions();
    await pressByRole('button', /^Usage access, Granted/);

    await pressByRole('button', 'Open Android settings');

    expect(app.device.permissions.dialog.requests).toEqual([{ key: 'usage', source: 'settings' }]);
  });
});

describe('consent to app detection', () => {
  async function openConsentDialog() {
    const app = await renderPermissions({ permissions: 'none' });
    await pressByRole('button', 'Allow App detection');
    return app;
  }

  async function pressWithdraw(options: RenderAppOptions = {}) {
    const app = await renderPermissions(options);
    await pressByRole('button', /^App detection, Granted/);
    await pressByRole('button', 'Withdraw consent');
    return app;
  }

  const IN_STRICT_MODE = { arrange: ({ stores }) => stores.blocker.setStrictMode(true) };

  it('leads to the system grant once accepted', async () => {
    await openConsentDialog();

    await pressByRole('button', 'I agree');

    expect(getRow(/^App detection, Granted/)).toBeOnTheScreen();
  });

  it('opens no system page when declined', async () => {
    const app = await openConsentDialog();

    await pressByRole('button', 'No thanks');

    expect(app.device.permissions.dialog.requests).toEqual([]);
  });

  it('is not given by pressing Back', async () => {
    const app = await openConsentDialog();

    await app.pressBack();

    expect(app.device.blockEnforcer.hasDetectionConsent()).toBe(false);
  });

  it('is not replaced by the system grant', async () => {
    const app = await renderPermissions({ permissions: 'none' });

    await runAndSettle(() => app.device.permissions.setGranted('accessibility', true));

    expect(getRow(/^App detection, Missing/)).toBeOnTheScreen();
  });

  it('revokes the permission when withdrawn', async () => {
    await pressWithdraw();

    expect(getRow(/^App detection, Revoked/)).toBeOnTheScreen();
  });

  it('is kept in Strict Mode when the phrase dialog is cancelled', async () => {
    const app = await pressWithdraw(IN_STRICT_MODE);

    await pressByRole('button', 'Cancel');

    expect(app.device.blockEnforcer.hasDetectionConsent()).toBe(true);
  });

  it('is withdrawn in Strict Mode after the phrase', async () => {
    const app = await pressWithdraw(IN_STRICT_MODE);

    await confirmPhrase();

    expect(app.device.blockEnforcer.hasDetectionConsent()).toBe(false);
  });
});

import { createInstalledApp } from '@dev/Fakes/placeholderApps';
import { EIGHT_APP_LABELS, getPinLabels, pinApps } from '@test/factories/launcher';
import { pressByRole, setSlider } from '@test/interactions/controls';
import { getDimLayer, openHomeSettings } from '@test/interactions/launcher';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await openHomeSettings();
  return app;
}

async function renderPinOrder(labels) {
  const app = await renderSettings({ arrange: (context) => pinApps(context, labels) });
  await pressByRole('button', 'Pinned apps');
  return app;
}

describe('look', () => {
  it('switches to dark text when the wallpaper becomes light', async () => {
    const { device } = await renderApp();

    await runAndSettle(() => device.wallpaper.setWallpaper('light'));

    expect(screen.getByText('10:12')).toHaveStyle({ color: '#26292A' });
  });

  it('matches the system bar icons to the text colour', async () => {
    const { device } = await renderSettings();

    await pressByRole('radio', 'Dark');

    expect(device.display.state.getState().systemBarStyle).toBe('dark');
  });

  it('explains a dim that auto has raised', async () => {
    await renderSettings({
      arrangeDevice: ({ wallpaper }) =>
        wallpaper.setColors({ colors: ['#000000', '#FFFFFF'], supportsDarkText: false }),
    });

    expect(screen.getByText('10% · 54% for legibility')).toBeOnTheScreen();
  });

  it('doubles the pins’ font size from 80% to 160%', async () => {
    await renderSettings({ arrange: (context) => pinApps(context, ['Maps']) });
    await setSlider('Text size', 80);
    const smallFontSize = StyleSheet.flatten(screen.getByText('Maps').props.style).fontSize;

    await setSlider('Text size', 160);

    expect(screen.getByText('Maps')).toHaveStyle({ fontSize: 2 * smallFontSize });
  });

  it('keeps the look after a restart', async () => {
    const app = await renderSettings();
    await setSlider('Dim wallpaper', 85);

    await app.restart();

    expect(getDimLayer()).toHaveStyle({ opacity: 0.85 });
  });

  it('opens the sheet from a route parameter, until Done is pressed', async () => {
    await renderApp({ route: ['Home', { opensHomeLook: true }] });

    await pressByRole('button', 'Done');

    expect(screen.queryByText('Home look')).not.toBeOnTheScreen();
  });

  it('closes the sheet on the Home event', async () => {
    const app = await renderSettings();

    await app.pressHome();

    expect(screen.queryByText('Home look')).not.toBeOnTheScreen();
  });

  it.each([
    ['AppList', 'landscape'],
    ['WidgetPanel', 'landscape'],
    ['Plan', 'free'],
  ])('with a landscape lock, %s has the lock %s', async (routeName, expectedLock) => {
    const app = await renderSettings();
    await pressByRole('radio', 'Landscape');

    await app.navigate(routeName);

    expect(app.device.display.state.getState().orientationLock).toBe(expectedLock);
  });
});

describe('pinned apps', () => {
  it('moves a pin up', async () => {
    const app = await renderPinOrder(['Phone', 'Maps', 'Books']);

    await pressByRole('button', 'Move Books up');

    expect(getPinLabels(app)).toEqual(['Phone', 'Books', 'Maps']);
  });

  it('removes a pin', async () => {
    const app = await renderPinOrder(['Phone', 'Maps']);

    await pressByRole('button', 'Unpin Phone');

    expect(getPinLabels(app)).toEqual(['Maps']);
  });

  it('pins the second app of a package in the picker', async () => {
    const contacts = createInstalledApp('Contacts');
    const dialer = { ...contacts, label: 'Phone', activityName: 'DialerActivity' };
    const app = await renderSettings({ apps: [contacts, dialer] });
    await pressByRole('button', 'Pinned apps');

    await pressByRole('checkbox', 'Phone');

    expect(getPinLabels(app)).toEqual(['Phone']);
  });

  it('refuses a ninth app in the picker', async () => {
    await renderPinOrder(EIGHT_APP_LABELS);
    await pressByRole('button', 'Choose apps');

    await pressByRole('checkbox', 'Bank');

    expect(screen.getByText('Home holds 8 apps. Untick one to make room.')).toBeOnTheScreen();
  });
});

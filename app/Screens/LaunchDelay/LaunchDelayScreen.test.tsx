import { getLaunchedLabels, pinApps } from '@test/factories/launcher';
import { buildTask, storeTasks } from '@test/factories/task';
import { pressByRole, setSlider } from '@test/interactions/controls';
import { chooseAppAction } from '@test/interactions/launcher';
import { confirmPhrase } from '@test/interactions/strictMode';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const VIDEO_PACKAGE_NAME = 'com.example.video';

function arrangeDelay(context) {
  pinApps(context, ['Video']);
  context.stores.launcherPrefs.setLaunchDelay(VIDEO_PACKAGE_NAME, 10);
}

async function renderCountdown(options = {}) {
  const app = await renderApp({ arrange: arrangeDelay, ...options });
  await pressByRole('button', 'Video');
  return app;
}

async function renderDelaySheet({ isStrict }) {
  const app = await renderApp({ route: ['AppList'], arrange: arrangeDelay });
  await runAndSettle(() => app.stores.blocker.setStrictMode(isStrict));
  await chooseAppAction('Video', 'Launch delay');
  return app;
}

const getDelays = ({ stores }) =>
  stores.launcherPrefs.launchDelays.getState().map((delay) => delay.seconds);

function rotateWindow() {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: window.height, height: window.width } });
}

describe('rotation', () => {
  afterEach(() => runAndSettle(rotateWindow));

  it('continues the countdown', async () => {
    const app = await renderCountdown();
    await app.advanceTime({ seconds: 4 });

    await runAndSettle(rotateWindow);

    expect(screen.getByRole('timer', { name: '6 seconds' })).toBeOnTheScreen();
  });
});

describe('opening an app with a delay', () => {
  it.each(['Home', 'AppList'])('shows the countdown after a tap on %s', async (routeName) => {
    const app = await renderCountdown({ route: [routeName] });

    expect(screen.getByRole('timer', { name: '10 seconds' })).toBeOnTheScreen();
    expect(getLaunchedLabels(app)).toEqual([]);
  });

  it('shows the countdown after Enter in the search field', async () => {
    const app = await renderApp({ route: ['AppList'], arrange: arrangeDelay });
    fireEvent.changeText(screen.getByRole('searchbox'), 'vid');

    await runAndSettle(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));

    expect(app.getRouteName()).toBe('LaunchDelay');
  });

  it('does not offer Open one second before the end', async () => {
    const app = await renderCountdown();

    await app.advanceTime({ seconds: 9 });

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('opens the app after the countdown, with no permission granted', async () => {
    const app = await renderCountdown({ permissions: 'none' });
    await app.advanceTime({ seconds: 10 });

    await pressByRole('button', 'Open');

    expect(getLaunchedLabels(app)).toEqual(['Video']);
  });

  it('returns to Home on Not now', async () => {
    const app = await renderCountdown({ route: ['AppList'] });

    await pressByRole('button', 'Not now');

    expect(app.getRouteName()).toBe('Home');
    expect(getLaunchedLabels(app)).toEqual([]);
  });

  it('restarts the countdown after the user has left', async () => {
    const app = await renderCountdown();
    await app.openApp('Mail');
    await app.advanceTime({ seconds: 12 });

    await app.pressBack();

    expect(screen.getByRole('timer', { name: '10 seconds' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('shows the next task', async () => {
    const { stores } = await renderCountdown();

    await runAndSettle(() => storeTasks(stores, [buildTask()]));

    expect(screen.getByText('On your plan at 11:00')).toBeOnTheScreen();
    expect(screen.getByText('Design review')).toBeOnTheScreen();
  });

  it('closes when the app is uninstalled', async () => {
    const app = await renderCountdown();
    const { installedApps } = app.device;

    await runAndSettle(() => installedApps.uninstall(installedApps.getApp('Video')));

    expect(app.getRouteName()).toBe('Home');
  });
});

describe('usage', () => {
  const listStoppedOpens = ({ stores }) => stores.usage.stoppedOpens.read('2027-01-12');

  it('shows today’s time and opens', async () => {
    const app = await renderApp({ arrange: arrangeDelay });
    await app.openApp('Video');
    await app.advanceTime({ minutes: 12 });
    await app.pressHome();

    await pressByRole('button', 'Video');

    expect(screen.getByText('12m today · 1 open')).toBeOnTheScreen();
  });

  it.each([
    ['Not now', () => pressByRole('button', 'Not now')],
    ['Back', (app) => app.pressBack()],
    ['the Home event', (app) => app.pressHome()],
  ])('records one dismissed open on %s', async (_, dismiss) => {
    const app = await renderCountdown();

    await dismiss(app);

    expect(listStoppedOpens(app)).toMatchObject([
      { type: 'dismissedOpen', packageName: 'com.example.video' },
    ]);
  });

  it('records no dismissed open when the app is opened', async () => {
    const app = await renderCountdown();
    await app.advanceTime({ seconds: 10 });

    await pressByRole('button', 'Open');

    expect(listStoppedOpens(app)).toEqual([]);
  });
});

describe('changing a delay', () => {
  it('removes the delay', async () => {
    const app = await renderDelaySheet({ isStrict: false });

    await pressByRole('button', 'Remove delay');

    expect(getDelays(app)).toEqual([]);
  });

  it('lengthens the delay in Strict Mode without the phrase', async () => {
    const app = await renderDelaySheet({ isStrict: true });
    await setSlider('Wait', 30);

    await pressByRole('button', 'Save delay');

    expect(getDelays(app)).toEqual([30]);
  });

  it('keeps the delay in Strict Mode when it is shortened and the phrase is cancelled', async () => {
    const app = await renderDelaySheet({ isStrict: true });
    await setSlider('Wait', 3);
    await pressByRole('button', 'Save delay');

    await pressByRole('button', 'Cancel');

    expect(getDelays(app)).toEqual([10]);
  });

  it('removes the delay in Strict Mode after the phrase', async () => {
    const app = await renderDelaySheet({ isStrict: true });
    await pressByRole('button', 'Remove delay');

    await confirmPhrase();

    expect(getDelays(app)).toEqual([]);
  });
});

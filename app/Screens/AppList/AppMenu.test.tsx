import { createInstalledApp } from '@dev/Fakes/placeholderApps';
import { EIGHT_APP_LABELS, getPinLabels, pinApps } from '@test/factories/launcher';
import { pressByRole } from '@test/interactions/controls';
import { chooseAppAction, openAppMenu } from '@test/interactions/launcher';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

const renderAppList = (options = {}) => renderApp({ route: ['AppList'], ...options });

const renderWithPins = (labels) =>
  renderAppList({ arrange: (context) => pinApps(context, labels) });

describe('pin', () => {
  it('pins an app', async () => {
    const app = await renderAppList();

    await chooseAppAction('Bank', 'Pin to Home');

    expect(getPinLabels(app)).toEqual(['Bank']);
  });

  it('unpins a pinned app', async () => {
    const app = await renderWithPins(['Bank']);

    await chooseAppAction('Bank', 'Unpin from Home');

    expect(getPinLabels(app)).toEqual([]);
  });

  it('refuses a ninth pin and offers to replace one', async () => {
    const app = await renderWithPins(EIGHT_APP_LABELS);

    await chooseAppAction('Bank', 'Pin to Home');

    expect(getPinLabels(app)).toHaveLength(8);
    expect(screen.getByText('Choose one to replace with Bank.')).toBeOnTheScreen();
  });

  it('replaces the chosen pin', async () => {
    const app = await renderWithPins(EIGHT_APP_LABELS);
    await chooseAppAction('Bank', 'Pin to Home');

    await pressByRole('button', 'Messages');

    expect(getPinLabels(app).join(' ')).toBe('Phone Bank Camera Maps Books Video Mail Music');
  });
});

describe('hide', () => {
  it('removes the app from the list', async () => {
    await renderAppList();

    await chooseAppAction('Bank', 'Hide');

    expect(screen.queryByLabelText('Bank')).not.toBeOnTheScreen();
  });

  it('restores the app on Undo', async () => {
    await renderAppList();
    await chooseAppAction('Bank', 'Hide');

    await pressByRole('button', 'Undo');

    expect(screen.getByLabelText('Bank')).toBeOnTheScreen();
  });

  it('empties Hidden Apps when the last app is unhidden', async () => {
    await renderAppList();
    await chooseAppAction('Bank', 'Hide');
    await pressByRole('button', '1 hidden app');

    await pressByRole('button', 'Unhide Bank');

    expect(screen.getByText('No hidden apps')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('renames the work copy and leaves the personal copy unchanged', async () => {
    await renderAppList({
      apps: [createInstalledApp('Mail'), createInstalledApp('Mail', { isWorkProfile: true })],
    });
    await chooseAppAction('Mail, Work', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), ' Inbox ');

    await pressByRole('button', 'Save');

    expect(screen.getByLabelText('Inbox, Work')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mail')).toBeOnTheScreen();
  });

  it('names the limit for a name that is too long', async () => {
    await renderAppList();
    await chooseAppAction('Bank', 'Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'a'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer')).toBeOnTheScreen();
  });

  it('closes the dialog and the keyboard on the Home event', async () => {
    const app = await renderAppList();
    await chooseAppAction('Bank', 'Rename');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await app.pressHome();

    expect(dismissKeyboard).toHaveBeenCalled();
    expect(screen.queryByText('Rename Bank')).not.toBeOnTheScreen();
    expect(app.getRouteName()).toBe('Home');
  });
});

describe('other actions', () => {
  it('opens the rule editor to set a limit', async () => {
    const app = await renderAppList();

    await chooseAppAction('Video', 'Set a limit');

    expect(app.getRouteName()).toBe('RuleEditor');
  });

  it('marks an app after it is blocked', async () => {
    await renderAppList();
    await chooseAppAction('Video', 'Block');

    await pressByRole('button', 'Always');

    expect(screen.getByLabelText('Video, Blocked')).toBeOnTheScreen();
  });

  it.each(['Block', 'Set a limit', 'Launch delay', 'Uninstall'])(
    'does not offer "%s" for the dialer',
    async (name) => {
      await renderAppList();

      await openAppMenu('Phone');

      expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
    },
  );

  it('opens the system’s app info', async () => {
    const { device } = await renderAppList();

    await chooseAppAction('Bank', 'App info');

    expect(device.systemScreens.requests).toEqual([
      { type: 'appInfo', packageName: 'com.example.bank' },
    ]);
  });

  it('closes the menu of an app that is uninstalled meanwhile', async () => {
    const { installedApps } = (await renderAppList()).device;
    await openAppMenu('Bank');

    await runAndSettle(() => installedApps.uninstall(installedApps.getApp('Bank')));

    expect(screen.queryByText('Pin to Home')).not.toBeOnTheScreen();
  });

  it('removes an uninstalled app from the list', async () => {
    await renderAppList();

    await chooseAppAction('Bank', 'Uninstall');

    expect(screen.queryByLabelText('Bank')).not.toBeOnTheScreen();
  });
});

import { pressByRole } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderShell } from '@test/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

function CrashingScreen(): never {
  throw new Error('Render failed');
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

it('opens an app after Home crashes', async () => {
  const app = await renderShell({}, { Home: CrashingScreen });

  await pressByRole('button', 'Phone');

  expect(app.device.foreground.getScreen()).toMatchObject({ type: 'app', app: { label: 'Phone' } });
});

it('filters the apps by the search query', async () => {
  await renderShell({}, { Home: CrashingScreen });

  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Search apps'), 'maps'));

  expect(screen.queryByRole('button', { name: 'Phone' })).toBeNull();
});

it('opens the system’s home setting', async () => {
  const app = await renderShell({}, { Home: CrashingScreen });

  await pressByRole('button', 'Change home app');

  expect(app.device.permissions.dialog.requests).toEqual([{ key: 'home', source: 'settings' }]);
});

it('returns to Home on Try again after another screen crashes', async () => {
  const app = await renderShell({}, { About: CrashingScreen });
  await app.navigate('About');

  await pressByRole('button', 'Try again');

  expect(app.getRouteName()).toBe('Home');
});

it('lists the apps on Reload after a failed listing', async () => {
  const app = await renderShell({}, { About: CrashingScreen });
  jest.spyOn(app.device.installedApps, 'listApps').mockRejectedValueOnce(new Error('Timeout'));
  await app.navigate('About');

  await pressByRole('button', 'Reload');

  expect(screen.getByRole('button', { name: 'Phone' })).toBeOnTheScreen();
});

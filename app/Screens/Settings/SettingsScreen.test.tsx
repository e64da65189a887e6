import { pressByRole } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.2.0' } }));

it('keeps the chosen theme after a restart', async () => {
  const app = await renderApp({ route: ['Settings'] });
  await pressByRole('radio', 'Dark');

  await app.restart(['Settings']);

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it.each([
  [/^Hidden apps/, 'HiddenApps'],
  [/^Permissions/, 'Permissions'],
  [/^Backup/, 'Backup'],
  [/^Social/, 'Social'],
  [/^Privacy/, 'Privacy'],
])('navigates from the row %s to %s', async (rowName, routeName) => {
  const app = await renderApp({ route: ['Settings'] });

  await pressByRole('button', rowName);

  expect(app.getRouteName()).toBe(routeName);
});

it('opens the Home look sheet on Home', async () => {
  await renderApp({ route: ['Settings'] });

  await pressByRole('button', /^Home look/);

  expect(screen.getByRole('heading', { name: 'Home look' })).toBeOnTheScreen();
});

it('does not offer Home look while onboarding takes the place of Home', async () => {
  await renderApp({ route: ['Settings'], isOnboardingComplete: false });

  expect(screen.queryByRole('button', { name: /^Home look/ })).not.toBeOnTheScreen();
});

it('shows the date of the last backup', async () => {
  await renderApp({
    route: ['Settings'],
    arrange: ({ stores }) => stores.lastBackupDate.save('2027-01-03'),
  });

  expect(screen.getByText('Last backup: 3 January 2027')).toBeOnTheScreen();
});

it('shows the version from the app config in About', async () => {
  await renderApp({ route: ['Settings'] });

  await pressByRole('button', 'About');

  expect(screen.getByText('Version 4.2.0')).toBeOnTheScreen();
});

import { createServerWithUsers, queuePlan } from '@test/factories/social';
import { pressByRole, submitField } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderSignedIn } from '@test/renderSignedIn';
import { screen } from '@testing-library/react-native';

const PENDING_DELETION_TEXT = 'Your totals haven’t been deleted yet';

async function renderAccount() {
  const setup = createServerWithUsers({ shareFocusTotals: true });
  const app = await renderSignedIn(setup);
  await pressByRole('button', 'Account');
  const setOnline = (isOnline) => runAndSettle(() => app.device.network.setOnline(isOnline));
  return { ...setup, app, setOnline };
}

const toggleSharing = () => pressByRole('switch', /^Share my weekly total/);

test('changes the display name', async () => {
  await renderAccount();
  await pressByRole('button', /Change name$/);

  await submitField('Display name', 'Samira', 'Save');

  expect(screen.getByText('Samira')).toBeOnTheScreen();
});

describe('turning sharing off while offline', () => {
  async function renderPendingDeletion() {
    const context = await renderAccount();
    await context.setOnline(false);
    await toggleSharing();
    return context;
  }

  it('says that the deletion has not happened yet', async () => {
    await renderPendingDeletion();

    expect(screen.getByText(PENDING_DELETION_TEXT)).toBeOnTheScreen();
  });

  it('removes that notice when the connection returns', async () => {
    const { setOnline } = await renderPendingDeletion();

    await setOnline(true);

    expect(screen.queryByText(PENDING_DELETION_TEXT)).toBeNull();
  });

  it('warns before a sign-out', async () => {
    await renderPendingDeletion();

    await pressByRole('button', 'Sign out');

    expect(screen.getByText(/If you sign out now, they stay on the server/)).toBeOnTheScreen();
  });
});

test('a sign-out returns to Social, which names the unsent plan', async () => {
  const { app, noor, setOnline } = await renderAccount();
  await setOnline(false);
  await runAndSettle(() => queuePlan(app.stores, noor));
  await pressByRole('button', 'Sign out');

  await pressByRole('button', 'Sign out');

  expect(screen.getByText(/^Your plan for Tue 12 Jan wasn’t sent to Noor/)).toBeOnTheScreen();
});

test('a 401 returns to Social, which says that the user was signed out', async () => {
  const { server } = await renderAccount();
  server.usersByToken.clear();

  await toggleSharing();

  expect(screen.getByText('You’ve been signed out, and uploads have stopped.')).toBeOnTheScreen();
});

test.each([
  [true, 'Social', ['Noor']],
  [false, 'SocialAccount', ['Sam', 'Noor']],
])(
  'deleting the account with isOnline %p ends on %s',
  async (isOnline, routeName, expectedNames) => {
    const { app, server, setOnline } = await renderAccount();
    await setOnline(isOnline);
    await pressByRole('button', 'Delete account');

    await pressByRole('button', 'Delete for good');

    expect(app.getRouteName()).toBe(routeName);
    expect(server.users.map(({ displayName }) => displayName)).toEqual(expectedNames);
  },
);

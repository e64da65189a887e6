import {
  addFocusMinutes,
  addSharingUser,
  createServerWithUsers,
  WEEK_START,
} from '@test/factories/social';
import { HttpError } from '@test/FakeServer/ServerState';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { renderSignedIn } from '@test/renderSignedIn';
import { screen } from '@testing-library/react-native';

function createGroupSetup(userOverrides = { shareFocusTotals: true }) {
  const setup = createServerWithUsers(userOverrides);
  const group = setup.server.addGroup('Thesis club', [setup.noor, setup.user], 'K7M2QX');
  return { ...setup, group };
}

const renderLeaderboard = (setup) =>
  renderSignedIn(setup, { arrange: ({ stores }) => addFocusMinutes(stores, '2027-01-12', 200) });

const listRowLabels = () =>
  screen.getAllByLabelText(/^Rank |Not sharing$/).map(({ props }) => props['aria-label']);

test('ranks the members, with tied members sharing a rank', async () => {
  const setup = createGroupSetup();
  setup.group.members.push(addSharingUser(setup.server, 'Ada', 200), setup.server.addUser('Kenji'));

  await renderLeaderboard(setup);

  expect(listRowLabels()).toEqual([
    'Rank 1, Noor, 3h 45m',
    'Rank 2, You, 3h 20m',
    'Rank 2, Ada, 3h 20m',
    'Kenji, Not sharing',
  ]);
  expect(screen.getByText('Joint 2nd of 3 · 25m behind first')).toBeOnTheScreen();
});

test('updates on a push message', async () => {
  const setup = createGroupSetup();
  const app = await renderLeaderboard(setup);
  setup.noor.minutesByWeek[WEEK_START] = 250;

  await runAndSettle(() => app.device.pushGateway.emit({ type: 'leaderboard_changed' }));

  expect(screen.getByLabelText('Rank 1, Noor, 4h 10m')).toBeOnTheScreen();
});

test('shows the partners on their chip', async () => {
  const setup = createGroupSetup();
  setup.server.addPartnership(setup.user, addSharingUser(setup.server, 'Ada', 95));
  await renderLeaderboard(setup);

  await pressByRole('radio', 'Partners leaderboard');

  expect(listRowLabels()).toEqual(['Rank 1, You, 3h 20m', 'Rank 2, Ada, 1h 35m']);
});

test('ranks the user only after they choose to share', async () => {
  await renderLeaderboard(createGroupSetup({ shareFocusTotals: false }));

  await pressByRole('button', 'Share');

  expect(screen.getByLabelText('Rank 2, You, 3h 20m')).toBeOnTheScreen();
});

test('offline, shows the cached copy with its timestamp after a restart', async () => {
  const app = await renderLeaderboard(createGroupSetup());
  await runAndSettle(() => app.device.network.setOnline(false));
  await app.advanceTo('2027-01-13T08:00');

  await app.restart(['Social']);

  expect(screen.getByLabelText('Rank 1, Noor, 3h 45m')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated Tue 12 Jan at 10:12/)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. Showing what was last loaded.')).toBeOnTheScreen();
});

test('offline, names the week of a copy from an earlier week', async () => {
  const app = await renderLeaderboard(createGroupSetup());
  await runAndSettle(() => app.device.network.setOnline(false));

  await app.advanceTo('2027-01-18T08:00');

  expect(screen.getByText('Your focus, 11 – 17 January')).toBeOnTheScreen();
});

test.each(['listGroups', 'getWeeklyLeaderboard'])(
  'Try again recovers from a failure of %s',
  async (operationId) => {
    const setup = createGroupSetup();
    const stopFailing = setup.server.fail(operationId, new HttpError(503, 'service_unavailable'));
    await renderLeaderboard(setup);
    stopFailing();

    await pressByRole('button', 'Try again');

    expect(screen.getByLabelText('Rank 1, Noor, 3h 45m')).toBeOnTheScreen();
  },
);

test('shares an invitation with the join code', async () => {
  const app = await renderLeaderboard(createGroupSetup());

  await pressByRole('button', 'Invite with code K7M2QX');

  expect(app.device.share.sharedTexts).toEqual([
    'Join “Thesis club” on Evenhour. Open Social, then Groups, and enter K7M2QX',
  ]);
});

test('without a group or a partner, leads to the Groups tab', async () => {
  await renderSignedIn(createServerWithUsers());

  await pressByRole('button', 'Join or start a group');

  expect(screen.getByLabelText('Join code')).toBeOnTheScreen();
});

test('Social is unavailable without an API address', async () => {
  await renderApp({ route: ['Social'] });

  expect(screen.getByRole('heading', { name: 'Social isn’t available' })).toBeOnTheScreen();
});

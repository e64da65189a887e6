import { createServerWithUsers } from '@test/factories/social';
import { pressByRole, submitField } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderSignedIn } from '@test/renderSignedIn';
import { screen } from '@testing-library/react-native';

async function renderGroupsTab(listMembers) {
  const setup = createServerWithUsers();
  const group = setup.server.addGroup('Thesis club', listMembers(setup), 'K7M2QX');
  const app = await renderSignedIn(setup);
  await pressByRole('radio', 'Groups');
  return { ...setup, app, group };
}

async function renderGroup(listMembers) {
  const context = await renderGroupsTab(listMembers);
  await pressByRole('button', /Thesis club/);
  return context;
}

const renderAsStranger = () => renderGroupsTab(({ noor }) => [noor]);
const renderAsOwner = () => renderGroup(({ user, noor }) => [user, noor]);
const renderAsMember = () => renderGroup(({ user, noor }) => [noor, user]);

describe('joining', () => {
  it('accepts a code in lower case with a hyphen', async () => {
    await renderAsStranger();

    await submitField('Join code', ' k7m-2qx ', 'Join group');

    expect(screen.getByText('2 members')).toBeOnTheScreen();
  });

  it('shows an error for an unknown code, and keeps the text', async () => {
    await renderAsStranger();

    await submitField('Join code', 'ZZZZZZ', 'Join group');

    expect(screen.getByText(/^No group has that code/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Join code')).toHaveDisplayValue('ZZZZZZ');
  });
});

test('creating a group opens it', async () => {
  await renderAsStranger();
  await pressByRole('button', /^Start a group/);

  await submitField('Group name', ' Early risers ', 'Create group');

  expect(screen.getByRole('heading', { name: 'Early risers' })).toBeOnTheScreen();
});

test('a retry after a lost response does not create a second group', async () => {
  const { app, server } = await renderAsStranger();
  const stopDelaying = server.delay('createGroup');
  await pressByRole('button', /^Start a group/);
  await submitField('Group name', 'Early risers', 'Create group');
  await app.advanceTime({ seconds: 10 });
  stopDelaying();

  await pressByRole('button', 'Create group');

  expect(server.groups.map(({ name }) => name)).toEqual(['Thesis club', 'Early risers']);
});

describe('the owner', () => {
  it('can remove a member', async () => {
    await renderAsOwner();
    await pressByRole('button', 'Remove Noor');

    await pressByRole('button', 'Remove');

    expect(screen.getByText('1 of 50')).toBeOnTheScreen();
  });

  it('can replace the join code', async () => {
    const { group } = await renderAsOwner();
    await pressByRole('button', 'Replace code');

    await pressByRole('button', 'Replace');

    expect(screen.queryByText('K7M2QX')).toBeNull();
    expect(screen.getByText(group.joinCode)).toBeOnTheScreen();
  });
});

describe('a member', () => {
  it('has no owner controls', async () => {
    await renderAsMember();

    expect(screen.queryByRole('button', { name: /^(Remove|Replace)/ })).toBeNull();
  });

  it('returns to Social after leaving, without the group’s cached leaderboard', async () => {
    const { app } = await renderAsMember();
    await pressByRole('button', 'Leave group');

    await pressByRole('button', 'Leave');

    expect(app.getRouteName()).toBe('Social');
    expect(app.stores.socialCache.getState().leaderboards).toEqual([]);
  });

  it('is told when leaving fails offline', async () => {
    const { app } = await renderAsMember();
    await runAndSettle(() => app.device.network.setOnline(false));
    await pressByRole('button', 'Leave group');

    await pressByRole('button', 'Leave');

    expect(screen.getByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
  });

  it('is told when the owner removes them', async () => {
    const { app, group, noor } = await renderAsMember();
    group.members = [noor];

    await runAndSettle(() => app.device.pushGateway.emit({ type: 'groups_changed' }));

    expect(screen.getByText('You’re no longer in this group')).toBeOnTheScreen();
  });
});

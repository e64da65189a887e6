import { buildSharedTask, createServerWithUsers, queuePlan } from '@test/factories/social';
import { pressByRole, submitField } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderSignedIn } from '@test/renderSignedIn';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderPartners(setup, options = {}) {
  const app = await renderSignedIn(setup, options);
  await runAndSettle(() => fireEvent.press(screen.getByLabelText(/^Partners( \(\d+\))?$/)));
  return app;
}

function createPartnerSetup(status = 'active') {
  const setup = createServerWithUsers();
  setup.server.addPartnership(setup.noor, setup.user, status);
  return setup;
}

function createReceivedPlanSetup(date = '2027-01-13') {
  const setup = createPartnerSetup();
  setup.server.addPlan({
    owner: setup.noor,
    recipient: setup.user,
    date,
    tasks: [buildSharedTask()],
  });
  return setup;
}

describe('inviting a partner', () => {
  async function invitePartner(setup, code) {
    await renderPartners(setup);
    await pressByRole('button', /^Add a partner/);
    await submitField('Their partner code', code, 'Send invitation');
  }

  it('stays pending until it is accepted', async () => {
    const setup = createServerWithUsers();

    await invitePartner(setup, setup.noor.partnerCode.toLowerCase());

    expect(screen.getByText('Waiting for them to accept')).toBeOnTheScreen();
  });

  it('refuses the user’s own code', async () => {
    await invitePartner(createServerWithUsers(), 'SM2345');

    expect(screen.getByText('That’s your own code. Enter your partner’s.')).toBeOnTheScreen();
  });
});

describe('an incoming invitation', () => {
  it('says what will be shared', async () => {
    await renderPartners(createPartnerSetup('pending'));

    expect(screen.getByText(/^If you accept, they see the plans you send them/)).toBeOnTheScreen();
  });

  it.each([
    ['Accept Noor', ['active']],
    ['Decline Noor', []],
  ])('after "%s" has the statuses %j', async (buttonName, expected) => {
    const setup = createPartnerSetup('pending');
    await renderPartners(setup);

    await pressByRole('button', buttonName);

    expect(setup.server.partnerships.map(({ status }) => status)).toEqual(expected);
  });
});

test('replacing the partner code shows the new code', async () => {
  const setup = createServerWithUsers();
  await renderPartners(setup);
  await pressByRole('button', 'Replace code');

  await pressByRole('button', 'Replace');

  expect(screen.queryByText('SM2345')).toBeNull();
  expect(screen.getByText(setup.user.partnerCode)).toBeOnTheScreen();
});

test('ending a partnership removes its plans', async () => {
  await renderPartners(createReceivedPlanSetup());
  await pressByRole('button', 'End partnership with Noor');

  await pressByRole('button', 'End partnership');

  expect(screen.queryByText('From Noor')).toBeNull();
});

describe('a received plan', () => {
  it.each([
    ['2027-01-13', 'Add to my plan for Wed 13 Jan', '2027-01-13'],
    ['2027-01-08', 'Add to my plan for today', '2027-01-12'],
  ])('for %s is added by "%s"', async (planDate, buttonName, expectedDate) => {
    const app = await renderPartners(createReceivedPlanSetup(planDate));
    await pressByRole('button', /^From Noor/);

    await pressByRole('button', buttonName);

    expect(app.stores.tasks.getTasksOnDate(expectedDate)).toMatchObject([
      { title: 'Write chapter 4', category: 'FOCUS', startMinute: 540, durationMinutes: 90 },
    ]);
  });

  it('cannot be added twice', async () => {
    await renderPartners(createReceivedPlanSetup());
    await pressByRole('button', /^From Noor/);
    await pressByRole('button', /^Add to my plan/);

    await pressByRole('button', /^From Noor/);

    expect(screen.getByRole('button', { name: /^Already in my plan/ })).toBeDisabled();
  });
});

describe('a sent plan', () => {
  it('can be withdrawn', async () => {
    const setup = createPartnerSetup();
    await renderPartners(setup, { arrange: ({ stores }) => queuePlan(stores, setup.noor) });
    await pressByRole('button', /^To Noor/);
    await pressByRole('button', 'Withdraw plan');

    await pressByRole('button', 'Withdraw');

    expect(setup.server.plans).toEqual([]);
  });

  it('is marked as not sent while offline', async () => {
    const setup = createPartnerSetup();
    const app = await renderPartners(setup);
    await runAndSettle(() => app.device.network.setOnline(false));

    await runAndSettle(() => queuePlan(app.stores, setup.noor));

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  it('is never uploaded when it is cancelled while offline', async () => {
    const setup = createPartnerSetup();
    const app = await renderPartners(setup);
    await runAndSettle(() => app.device.network.setOnline(false));
    await runAndSettle(() => queuePlan(app.stores, setup.noor));
    await pressByRole('button', 'Cancel the plan for Noor');

    await runAndSettle(() => app.device.network.setOnline(true));

    expect(setup.server.plans).toEqual([]);
  });
});

describe('the badge of the Social button', () => {
  it('counts a plan that arrives', async () => {
    const { server, user, noor } = createPartnerSetup();
    const app = await renderSignedIn({ server, user, noor }, { route: ['Focus'] });
    server.addPlan({
      owner: noor,
      recipient: user,
      date: '2027-01-12',
      tasks: [buildSharedTask()],
    });

    await runAndSettle(() => app.device.pushGateway.emit({ type: 'plan_received' }));

    expect(screen.getByRole('button', { name: 'Social, 1 new' })).toBeOnTheScreen();
  });

  it('clears once the invitation has been seen', async () => {
    const app = await renderSignedIn(createPartnerSetup('pending'), { route: ['Focus'] });
    await pressByRole('button', 'Social, 1 new');

    await app.restart(['Focus']);

    expect(screen.getByRole('button', { name: 'Social' })).toBeOnTheScreen();
  });
});

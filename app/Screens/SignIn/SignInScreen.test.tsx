import { addFocusMinutes, createServerWithUsers } from '@test/factories/social';
import { HttpError } from '@test/FakeServer/ServerState';
import { pressByRole, submitField } from '@test/interactions/controls';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function renderSignIn(userOverrides = {}) {
  const { server } = createServerWithUsers(userOverrides);
  const app = await renderApp({
    server,
    route: ['Social'],
    arrange: ({ stores }) => addFocusMinutes(stores, '2027-01-12', 25),
  });
  await pressByRole('button', 'Sign in');
  return { app, server };
}

const submitEmail = (email) => submitField('Email address', email, 'Send code');

const submitMailedCode = (server, email) =>
  submitField('Code', server.signInCodesByEmail.get(email).replace(/^.../, '$& '), 'Verify code');

test.each([
  ['Not now', { shareFocusTotals: false, minutesByWeek: {} }],
  ['Share my weekly total', { shareFocusTotals: true, minutesByWeek: { '2027-01-11': 25 } }],
])('a new user enters a name, then chooses "%s"', async (buttonName, expectedSharing) => {
  const { server } = await renderSignIn();
  await submitEmail(' Ada@Example.com ');
  await submitMailedCode(server, 'ada@example.com');
  await submitField('Display name', 'Ada', 'Continue');

  await pressByRole('button', buttonName);

  expect(server.users.at(-1)).toEqual(
    expect.objectContaining({ displayName: 'Ada', ...expectedSharing }),
  );
});

test('a returning user who shares goes straight to Social', async () => {
  const { app, server } = await renderSignIn({ shareFocusTotals: true });
  await submitEmail('sam@example.com');

  await submitMailedCode(server, 'sam@example.com');

  expect(app.getRouteName()).toBe('Social');
});

test('a malformed address is refused without a request', async () => {
  const { server } = await renderSignIn();

  await submitEmail('sam@example');

  expect(screen.getByText('Enter an address such as name@example.com')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('a wrong code shows an error', async () => {
  await renderSignIn();
  await submitEmail('sam@example.com');

  await submitField('Code', '000000', 'Verify code');

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
});

test('a rate limit says when to try again', async () => {
  const { server } = await renderSignIn();
  await submitEmail('sam@example.com');
  server.fail('requestSignInCode', new HttpError(429, 'rate_limited', { 'Retry-After': '45' }));

  await pressByRole('button', 'Send a new code');

  expect(screen.getByText('Too many attempts. Try again in 45 seconds.')).toBeOnTheScreen();
});

test('Change address returns to the entered address', async () => {
  await renderSignIn();
  await submitEmail('sam@example.org');

  await pressByRole('button', 'Change address');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.org');
});

describe('after leaving to read the email', () => {
  async function requestCodeAndLeave() {
    const context = await renderSignIn({ shareFocusTotals: true });
    await submitEmail('sam@example.com');
    await context.app.pressHome();
    return context;
  }

  it.each([
    ['the Home event', (app) => app.navigate('Social')],
    ['a restart', (app) => app.restart(['Social'])],
  ])('the mailed code can be entered after %s', async (_cause, openSocial) => {
    const { app, server } = await requestCodeAndLeave();
    await openSocial(app);
    await pressByRole('button', 'Enter your code');

    await submitMailedCode(server, 'sam@example.com');

    expect(app.stores.socialSession.getState().profile.displayName).toBe('Sam');
  });

  it('the sign-in starts again once the code has expired', async () => {
    const { app } = await requestCodeAndLeave();
    await app.advanceTime({ minutes: 11 });
    await app.navigate('Social');

    await pressByRole('button', 'Sign in');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });
});

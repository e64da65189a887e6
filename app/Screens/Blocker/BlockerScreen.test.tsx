import { CONFIRMATION_PHRASE } from '@Domain/Blocker/confirmationPhrase';
import { buildRule, buildScheduleRule, buildSessionOptions } from '@test/factories/blocker';
import { pressByRole } from '@test/interactions/controls';
import { confirmPhrase } from '@test/interactions/strictMode';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

function renderBlocker({ rules = [buildRule()], strictMode = false, ...options } = {}) {
  return renderApp({
    ...options,
    route: ['Blocker'],
    arrange: ({ stores }) => {
      stores.blockRules.save(rules);
      stores.blocker.setStrictMode(strictMode);
    },
  });
}

const getRuleSwitch = () => screen.getByRole('switch', { name: 'Video rule' });

it('counts the opens that were stopped today', async () => {
  const app = await renderBlocker();
  await app.openApp('Video');

  await runAndSettle(() => app.device.foreground.showLauncher());

  expect(screen.getByText('1 open stopped today')).toBeOnTheScreen();
});

describe('rules', () => {
  it('shows the empty state without rules', async () => {
    await renderBlocker({ rules: [] });

    expect(screen.getByRole('heading', { name: 'Choose an app to limit' })).toBeOnTheScreen();
  });

  it('does not report blocking as on without rules', async () => {
    await renderBlocker({ rules: [] });

    expect(screen.queryByText('Blocking is on')).toBeNull();
  });

  it('says that a session blocks a limited app whatever allowance remains', async () => {
    const { stores } = await renderBlocker({ rules: [buildRule({ dailyLimitMinutes: 30 })] });

    await runAndSettle(() => stores.focus.startSession(buildSessionOptions()));

    expect(screen.getByText('30m left of 30m · Blocked while you focus')).toBeOnTheScreen();
  });

  it('requests the overlay permission when the block screen cannot show', async () => {
    const { device } = await renderBlocker({ permissions: { overlay: false } });

    await pressByRole('button', 'Allow');

    expect(device.permissions.isGranted('overlay')).toBe(true);
  });

  it('keeps the rule of an uninstalled app, under a readable name', async () => {
    const { device } = await renderBlocker();

    await runAndSettle(() => device.installedApps.uninstall(device.installedApps.getApp('Video')));

    expect(getRuleSwitch()).toBeChecked();
    expect(screen.getByText('Always blocked · Not installed')).toBeOnTheScreen();
  });

  it.each([
    ['Always blocked', buildRule()],
    ['21:00 – 02:00', buildScheduleRule(1260, 120)],
    ['During focus', buildRule({ activeDuring: 'focusOnly' })],
    ['30m a day', buildRule({ dailyLimitMinutes: 30, enabled: false })],
  ])('describes a rule as "%s"', async (description, rule) => {
    await renderBlocker({ rules: [rule] });

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it.each([
    [22, '8m left of 30m'],
    [30, 'Limit reached · 30m of 30m'],
  ])('after %i minutes in the app shows "%s"', async (minutes, description) => {
    const app = await renderBlocker({ rules: [buildRule({ dailyLimitMinutes: 30 })] });
    await app.openApp('Video');
    await app.advanceTime({ minutes });

    await runAndSettle(() => app.device.foreground.showLauncher());

    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  it('marks a limit that lacks usage access', async () => {
    const rules = [buildRule({ dailyLimitMinutes: 30 })];

    await renderBlocker({ rules, permissions: { usage: false } });

    expect(screen.getByText('30m a day · Needs usage access')).toBeOnTheScreen();
  });

  it('counts a limit once usage access is allowed', async () => {
    const rules = [buildRule({ dailyLimitMinutes: 30 })];
    await renderBlocker({ rules, permissions: { usage: false } });

    await pressByRole('button', 'Allow');

    expect(screen.getByText('30m left of 30m')).toBeOnTheScreen();
  });

  it('stops blocking an app whose rule is turned off', async () => {
    const app = await renderBlocker();
    await pressByRole('switch', 'Video rule');

    await app.openApp('Video');

    expect(app.device.foreground.getScreen().type).toBe('app');
  });
});

describe('a pause', () => {
  it('is offered without rules while a session blocks short videos', async () => {
    const app = await renderBlocker({ rules: [] });

    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));

    expect(screen.getByRole('button', { name: 'Pause for 15 minutes' })).toBeOnTheScreen();
  });

  it('shows the time until blocking returns', async () => {
    const app = await renderBlocker();
    await pressByRole('button', 'Pause for 30 minutes');

    await app.advanceTime({ minutes: 10 });

    expect(screen.getByText('Back on in 20:00')).toBeOnTheScreen();
  });

  it.each([
    ['Resume now', () => pressByRole('button', 'Resume now')],
    ['its deadline', (app) => app.advanceTime({ minutes: 15 })],
  ])('ends on %s', async (_name, endPause) => {
    const app = await renderBlocker();
    await pressByRole('button', 'Pause for 15 minutes');

    await endPause(app);

    expect(screen.getByText('Blocking is on')).toBeOnTheScreen();
  });
});

describe('Strict Mode', () => {
  it('is turned on after an explanation', async () => {
    await renderBlocker();
    await pressByRole('switch', /Strict Mode/);

    await pressByRole('button', 'Turn on');

    expect(screen.getByRole('switch', { name: /Strict Mode/ })).toBeChecked();
  });

  it('is turned off after the phrase', async () => {
    await renderBlocker({ strictMode: true });
    await pressByRole('switch', /Strict Mode/);

    await confirmPhrase();

    expect(screen.getByRole('switch', { name: /Strict Mode/ })).not.toBeChecked();
  });

  it('rejects a pasted phrase', async () => {
    await renderBlocker({ strictMode: true });
    await pressByRole('switch', 'Video rule');

    fireEvent.changeText(screen.getByLabelText('Confirmation phrase'), CONFIRMATION_PHRASE);

    expect(screen.getByText(/Pasting doesn’t count/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('accepts a phrase that the keyboard commits word by word', async () => {
    await renderBlocker({ strictMode: true });
    await pressByRole('switch', 'Video rule');
    const words = CONFIRMATION_PHRASE.toLowerCase().split(' ');

    words.forEach((_word, index) => {
      const text = `${words.slice(0, index + 1).join(' ')} `;
      fireEvent.changeText(screen.getByLabelText('Confirmation phrase'), text);
    });
    await pressByRole('button', 'Confirm');

    expect(getRuleSwitch()).not.toBeChecked();
  });

  it.each([
    [CONFIRMATION_PHRASE, false],
    ['I am', true],
  ])('after "%s" and the Done key, leaves the rule enabled: %s', async (text, expected) => {
    const app = await renderBlocker({ strictMode: true });
    await pressByRole('switch', 'Video rule');

    await userEvent.type(screen.getByLabelText('Confirmation phrase'), text, {
      submitEditing: true,
    });

    expect(app.stores.blockRules.getState()[0].enabled).toBe(expected);
  });

  it('cancels the change on the Home event', async () => {
    const app = await renderBlocker({ strictMode: true });
    await pressByRole('switch', 'Video rule');

    await app.pressHome();

    expect(screen.queryByLabelText('Confirmation phrase')).toBeNull();
    expect(app.stores.blockRules.getState()[0].enabled).toBe(true);
  });

  it('turns a rule on without the phrase', async () => {
    await renderBlocker({ strictMode: true, rules: [buildRule({ enabled: false })] });

    await pressByRole('switch', 'Video rule');

    expect(getRuleSwitch()).toBeChecked();
  });
});

describe('a session in Strict Mode', () => {
  async function renderStrictSession() {
    const app = await renderBlocker({ strictMode: true });
    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));
  }

  it('removes the pause options', async () => {
    await renderStrictSession();

    expect(screen.queryByRole('button', { name: /Pause for/ })).toBeNull();
  });

  it('refuses a change whose phrase dialog was opened before the session', async () => {
    const app = await renderBlocker({ strictMode: true });
    await pressByRole('switch', /Strict Mode/);
    await runAndSettle(() => app.stores.focus.startSession(buildSessionOptions()));

    await confirmPhrase();

    expect(screen.getByText('Locked during your session')).toBeOnTheScreen();
    expect(app.stores.blocker.getState().strictMode).toBe(true);
  });

  it('refuses a rule change', async () => {
    await renderStrictSession();
    await pressByRole('switch', 'Video rule');

    await pressByRole('button', 'OK');

    expect(getRuleSwitch()).toBeChecked();
  });
});

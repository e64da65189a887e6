import { Text } from '@Components/Text';
import { useRoute } from '@react-navigation/native';
import { pressByRole } from '@test/interactions/controls';
import { runAndSettle } from '@test/renderApp';
import { renderShell } from '@test/renderScreen';
import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

function ParamsScreen() {
  return <Text>{JSON.stringify(useRoute().params ?? 'no params')}</Text>;
}

afterEach(() => jest.restoreAllMocks());

describe('Home event', () => {
  it('closes every screen above Home', async () => {
    const app = await renderShell({ route: ['Focus'] });
    await app.navigate('Settings');

    await app.pressHome();

    expect(app.getRouteName()).toBe('Home');
  });

  it('keeps Home mounted', async () => {
    const onMount = jest.fn();
    function Home() {
      useEffect(onMount, []);
      return null;
    }
    const app = await renderShell({ route: ['Plan'] }, { Home });

    await app.pressHome();

    expect(onMount).toHaveBeenCalledTimes(1);
  });

  it('dismisses the keyboard', async () => {
    const app = await renderShell();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await app.pressHome();

    expect(dismiss).toHaveBeenCalled();
  });
});

describe('Back', () => {
  it('closes the top screen', async () => {
    const app = await renderShell({ route: ['Blocker'] });
    await app.navigate('Settings');

    await app.pressBack();

    expect(app.getRouteName()).toBe('Blocker');
  });

  it('goes from any tab to Home', async () => {
    const app = await renderShell({ route: ['Plan'] });
    await pressByRole('tab', 'Insights');

    await app.pressBack();

    expect(app.getRouteName()).toBe('Home');
  });

  it.each([
    { hasHomeRole: true, exitCount: 0 },
    { hasHomeRole: false, exitCount: 1 },
  ])(
    'exits $exitCount times on Home when hasHomeRole is $hasHomeRole',
    async ({ hasHomeRole, exitCount }) => {
      const app = await renderShell({ permissions: { home: hasHomeRole } });
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

      await app.pressBack();

      expect(exitApp).toHaveBeenCalledTimes(exitCount);
    },
  );
});

describe('tab bar', () => {
  it('selects the pressed tab', async () => {
    await renderShell({ route: ['Plan'] });

    await pressByRole('tab', 'Blocker');

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Blocker');
  });

  it('starts a task on the date that Plan shows', async () => {
    await renderShell({ route: ['Plan', { date: '2027-02-03' }] }, { TaskEditor: ParamsScreen });

    await pressByRole('button', 'New task');

    expect(screen.getByText('{"prefill":{"date":"2027-02-03"}}')).toBeOnTheScreen();
  });

  it('ignores the date of Plan on another tab', async () => {
    await renderShell({ route: ['Plan', { date: '2027-02-03' }] }, { TaskEditor: ParamsScreen });
    await pressByRole('tab', 'Focus');

    await pressByRole('button', 'New task');

    expect(screen.getByText('"no params"')).toBeOnTheScreen();
  });

  it('keeps the date of Plan after a visit to another tab', async () => {
    await renderShell({ route: ['Plan', { date: '2027-02-03' }] }, { Plan: ParamsScreen });
    await pressByRole('tab', 'Focus');

    await pressByRole('tab', 'Plan');

    expect(screen.getByText('{"date":"2027-02-03"}')).toBeOnTheScreen();
  });
});

describe('quick actions', () => {
  it('registers them at start-up', async () => {
    const { device } = await renderShell();

    expect(device.quickActions.isRegistered).toBe(true);
  });

  it.each([
    ['planner', 'Plan'],
    ['focusTimer', 'Focus'],
  ])('opens %s on the %s tab', async (id, expectedRouteName) => {
    const app = await renderShell({ route: ['Insights'] });

    await runAndSettle(() => app.device.quickActions.press(id));

    expect(app.getRouteName()).toBe(expectedRouteName);
  });

  it('opens the action of a cold start', async () => {
    const app = await renderShell({
      arrangeDevice: (device) => (device.quickActions.initialAction = 'focusTimer'),
    });

    expect(app.getRouteName()).toBe('Focus');
  });

  it('leaves Home beneath the action of a cold start', async () => {
    const app = await renderShell({
      arrangeDevice: (device) => (device.quickActions.initialAction = 'planner'),
    });

    await app.pressBack();

    expect(app.getRouteName()).toBe('Home');
  });
});

describe('notifications', () => {
  it('opens the task of the reminder that cold-started the app', async () => {
    const event = { type: 'reminderPressed', taskId: 'task-1', taskDate: '2027-01-12' };

    await renderShell(
      { arrangeDevice: (device) => (device.notifications.initialEvent = event) },
      { TaskEditor: ParamsScreen },
    );

    expect(screen.getByText('{"taskId":"task-1","date":"2027-01-12"}')).toBeOnTheScreen();
  });

  it('opens the session on a countdown press', async () => {
    const app = await renderShell();

    await runAndSettle(() => app.device.notifications.pressCountdown());

    expect(app.getRouteName()).toBe('FocusSession');
  });
});

describe('onboarding', () => {
  it('stays open after a Home event', async () => {
    const app = await renderShell({ isOnboardingComplete: false });

    await app.pressHome();

    expect(app.getRouteName()).toBe('Onboarding');
  });

  it('is replaced by Home when complete', async () => {
    const app = await renderShell({ isOnboardingComplete: false });

    await runAndSettle(() => app.stores.onboarding.save({ stepIndex: 0, isComplete: true }));

    expect(app.getRouteName()).toBe('Home');
  });
});

it('sets dark system bar icons for the light theme', async () => {
  const app = await renderShell({
    route: ['Settings'],
    arrange: ({ stores }) => stores.theme.save('dark'),
  });

  await runAndSettle(() => app.stores.theme.save('light'));

  expect(app.device.display.state.getState().systemBarStyle).toBe('dark');
});

it('mounts the app again when the user retries after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const About = () => {
    throw new Error('render failed');
  };
  const app = await renderShell({ route: ['About'] }, { About });

  await pressByRole('button', 'Try again');

  expect(app.getRouteName()).toBe('Home');
});

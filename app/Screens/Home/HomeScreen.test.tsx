import { WORK_PROFILE_SERIAL } from '@dev/Fakes/placeholderApps';
import { buildRule, buildSessionOptions } from '@test/factories/blocker';
import { getLaunchedLabels, pinApps } from '@test/factories/launcher';
import { buildTask, storeTasks } from '@test/factories/task';
import { pressByRole, runAccessibilityAction } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const CLOCK_LABEL = '10:12, Tuesday, 12 January';

const renderWithPins = (labels) => renderApp({ arrange: (context) => pinApps(context, labels) });

const renderWithTask = (overrides) =>
  renderApp({ arrange: ({ stores }) => storeTasks(stores, [buildTask(overrides)]) });

const swipe = (translation, state = State.END) =>
  runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('homeSwipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...translation },
    ]),
  );

describe('clock', () => {
  it('shows the new date after midnight', async () => {
    const app = await renderApp({ time: '2027-01-12T23:59' });

    await app.advanceTime({ minutes: 1 });

    expect(screen.getByLabelText('00:00, Wednesday, 13 January')).toBeOnTheScreen();
  });

  it('opens the alarms on a tap', async () => {
    const { device } = await renderApp();

    await pressByRole('button', CLOCK_LABEL);

    expect(device.systemScreens.requests).toEqual([{ type: 'alarms' }]);
  });
});

describe('gestures', () => {
  it.each([
    [{ translationY: -200 }, 'AppList'],
    [{ translationX: 200 }, 'WidgetPanel'],
    [{ translationX: -200 }, 'Home'],
  ])('a swipe of %j ends on %s', async (translation, expectedRouteName) => {
    const app = await renderApp();

    await swipe(translation);

    expect(app.getRouteName()).toBe(expectedRouteName);
  });

  it('opens the notification shade on a swipe down', async () => {
    const { device } = await renderApp();

    await swipe({ translationY: 200 });

    expect(device.systemScreens.requests).toEqual([{ type: 'notificationShade' }]);
  });

  it('ignores a swipe that the system cancels', async () => {
    const app = await renderApp();

    await swipe({ translationY: -200 }, State.CANCELLED);

    expect(app.getRouteName()).toBe('Home');
  });

  it('opens the Widget Panel through an accessibility action', async () => {
    const app = await renderApp();

    await runAccessibilityAction(CLOCK_LABEL, 'openWidgetPanel');

    expect(app.getRouteName()).toBe('WidgetPanel');
  });

  it.each([
    ['Plan', 'Plan'],
    ['All apps', 'AppList'],
    ['Focus', 'Focus'],
  ])('the link "%s" opens %s', async (linkLabel, expectedRouteName) => {
    const app = await renderApp();

    await pressByRole('button', linkLabel);

    expect(app.getRouteName()).toBe(expectedRouteName);
  });
});

describe('status lines', () => {
  it.each([
    [{ startMinute: 660 }, 'at 11:00'],
    [{ startMinute: 600 }, 'until 11:00'],
    [{ date: '2027-01-13' }, 'tomorrow at 11:00'],
  ])('describes the task %j as "%s"', async (overrides, expectedText) => {
    await renderWithTask(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the planner from the next task', async () => {
    const app = await renderWithTask({});

    await pressByRole('button', 'Design review');

    expect(app.getRouteName()).toBe('Plan');
  });

  it('opens the timer from the countdown', async () => {
    const app = await renderApp({
      arrange: ({ stores }) => stores.focus.startSession(buildSessionOptions()),
    });

    await pressByRole('button', 'Focusing');

    expect(app.getRouteName()).toBe('FocusSession');
  });

  it.each([
    { ruleCount: 1, accessibility: false, expectedCount: 1 },
    { ruleCount: 1, accessibility: true, expectedCount: 0 },
    { ruleCount: 0, accessibility: false, expectedCount: 0 },
  ])(
    'shows $expectedCount "Blocking is off" lines for $ruleCount rules and detection $accessibility',
    async ({ ruleCount, accessibility, expectedCount }) => {
      await renderApp({
        permissions: { accessibility },
        arrange: ({ stores }) => stores.blockRules.save([buildRule()].slice(0, ruleCount)),
      });

      expect(screen.queryAllByText('Blocking is off')).toHaveLength(expectedCount);
    },
  );

  it('removes the banner once the user has made Evenhour the home app', async () => {
    await renderApp({ permissions: { home: false } });

    await pressByRole('button', 'Set as home app');

    expect(screen.queryByText('Evenhour isn’t your home app')).not.toBeOnTheScreen();
  });
});

describe('pins', () => {
  it('shows the pins before the apps are listed', async () => {
    const app = await renderWithPins(['Maps']);
    app.device.installedApps.listApps = () => new Promise(() => undefined);

    await app.restart();

    expect(screen.getByRole('button', { name: 'Maps' })).toBeOnTheScreen();
  });

  it('launches a pinned app after an update changes its activity', async () => {
    const app = await renderWithPins(['Maps']);
    const { installedApps } = app.device;
    await runAndSettle(() =>
      installedApps.update(installedApps.getApp('Maps'), { activityName: 'Navigation' }),
    );

    await pressByRole('button', 'Maps');

    expect(getLaunchedLabels(app)).toEqual(['Maps']);
  });

  it('marks the pin of a paused work profile', async () => {
    const { device } = await renderWithPins(['Calendar']);

    await runAndSettle(() => device.installedApps.setUnavailableProfiles([WORK_PROFILE_SERIAL]));

    expect(screen.getByLabelText('Calendar, work, paused')).toBeOnTheScreen();
  });

  it('marks a pin whose app has never been installed', async () => {
    await renderApp({
      arrange: ({ stores, device }) =>
        stores.launcherPrefs.pinApp({ ...device.installedApps.getApp('Maps'), packageName: 'a.b' }),
    });

    expect(screen.getByLabelText('Maps, not installed')).toBeOnTheScreen();
  });

  it('marks a blocked pin', async () => {
    const { stores } = await renderWithPins(['Video']);

    await runAndSettle(() => stores.blockRules.upsert(buildRule()));

    expect(screen.getByLabelText('Video, blocked')).toBeOnTheScreen();
  });

  it('marks a pin whose limit was reached while its app was open', async () => {
    const app = await renderWithPins(['Video']);
    await runAndSettle(() => app.stores.blockRules.upsert(buildRule({ dailyLimitMinutes: 5 })));
    await pressByRole('button', 'Video');
    await app.advanceTime({ minutes: 5 });

    await app.pressHome();

    expect(screen.getByLabelText('Video, limit reached')).toBeOnTheScreen();
  });

  it('pins a first app from the empty state', async () => {
    await renderApp();
    await pressByRole('button', 'Pin your essential apps');
    await pressByRole('checkbox', 'Bank');

    await pressByRole('button', 'Done');

    expect(screen.getByRole('button', { name: 'Bank' })).toBeOnTheScreen();
  });
});

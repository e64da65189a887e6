import { buildRule, buildSessionOptions } from '@test/factories/blocker';
import { arrangeVisits } from '@test/factories/usage';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const VISITS = [
  ['Video', '2027-01-04T09:00', 50],
  ['Video', '2027-01-11T09:00', 40],
  ['Chat', '2027-01-11T20:00', 60],
  ['Video', '2027-01-12T08:00', 12],
  ['Video', '2027-01-12T09:00', 13],
  ['Phone', '2027-01-12T09:30', 5],
];

const renderInsights = (options = {}) =>
  renderApp({ route: ['Insights'], arrangeDevice: arrangeVisits(VISITS), ...options });

/** With this width each of a week's columns is 40 dp wide, after a 32 dp axis. */
async function layOutChart() {
  const layout = { width: 312, height: 158 };
  await runAndSettle(() =>
    fireEvent(screen.getByRole('slider'), 'layout', { nativeEvent: { layout } }),
  );
}

const tapChart = (x) =>
  runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );

afterEach(() => jest.restoreAllMocks());

describe('periods', () => {
  it('opens on today, compared with yesterday at the same time', async () => {
    await renderInsights();

    expect(screen.getByText('30m')).toBeVisible();
    expect(screen.getByLabelText('25% less than by this time yesterday')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('goes to the previous day', async () => {
    await renderInsights();

    await pressByRole('button', 'Previous day');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    expect(screen.getByText('1h 40m')).toBeVisible();
  });

  it('sums the days of a week', async () => {
    await renderInsights();

    await pressByRole('radio', 'Week');

    expect(screen.getByRole('heading', { name: '11 – 17 January' })).toBeVisible();
    expect(screen.getByText('vs 2h 10m on screen')).toBeVisible();
  });

  it('says how many full days the average covers', async () => {
    await renderInsights();

    await pressByRole('radio', 'Week');

    expect(screen.getByText('Screen time, average of 1 full day')).toBeVisible();
  });

  it('names the gaps of a month in the summary', async () => {
    await renderInsights();

    await pressByRole('radio', 'Month');

    expect(screen.getByText('Busiest: Mon 11 Jan, 1h 40m. No data for 3 days.')).toBeVisible();
  });

  it('explains a period without data', async () => {
    await renderInsights();
    await pressByRole('radio', 'Month');

    await pressByRole('button', 'Previous month');

    expect(screen.getByText('No data for this month')).toBeVisible();
  });

  it('shows the focus time of a period without screen time', async () => {
    const app = await renderInsights({
      arrangeDevice: undefined,
      arrange: ({ stores }) =>
        stores.focus.startSession(buildSessionOptions({ plannedMinutes: 25 })),
    });

    await app.advanceTime({ minutes: 25 });

    expect(screen.getByLabelText('Focus: 25m, in focus sessions')).toBeVisible();
  });

  it('shows the new day after midnight', async () => {
    const app = await renderInsights();

    await app.advanceTo('2027-01-13T00:01');

    expect(screen.getByText('No screen time.')).toBeVisible();
  });
});

describe('chart', () => {
  it.each([
    [50, 'Mon 11 Jan · 1h 40m'],
    [90, 'Tue 12 Jan, part of the day · 30m'],
    [130, 'Wed 13 Jan · No data'],
  ])('a tap at x=%i shows "%s"', async (x, expectedText) => {
    await renderInsights();
    await pressByRole('radio', 'Week');
    await layOutChart();

    await tapChart(x);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reads each value to a screen reader', async () => {
    await renderInsights();
    const chart = screen.getByRole('slider', { name: 'Screen time by hour' });

    await runAndSettle(() =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
    );

    expect(chart).toHaveAccessibilityValue({ text: '00:00 – 01:00: 0m' });
  });
});

describe('top apps', () => {
  it('opens the rule editor for an app', async () => {
    const app = await renderInsights();

    await pressByRole('button', 'Video, 25m, 2 opens. Set limit');

    expect(app.getRouteName()).toBe('RuleEditor');
  });

  it('offers no limit for an exempt app', async () => {
    await renderInsights();

    expect(screen.getByLabelText('Phone, 5m, 1 open')).toBeVisible();
  });

  it('keeps the name of an uninstalled app', async () => {
    const { device } = await renderInsights({
      arrangeDevice: arrangeVisits([['Café', '2027-01-12T08:00', 12]]),
    });

    await runAndSettle(() => device.installedApps.uninstall(device.installedApps.getApp('Café')));

    expect(screen.getByLabelText('Café, 12m, 1 open')).toBeVisible();
  });

  it('lists the apps after the fifth on request', async () => {
    const labels = ['Bank', 'Books', 'Chat', 'Mail', 'Maps', 'News'];
    const visits = labels.map((label, hour) => [label, `2027-01-12T0${hour}:00`, 10 - hour]);
    await renderInsights({ arrangeDevice: arrangeVisits(visits) });

    await pressByRole('button', 'Show all 6 apps');

    expect(screen.getByText('News')).toBeVisible();
  });
});

describe('figures', () => {
  it('shows the share of distraction after a visit to a limited app', async () => {
    const app = await renderInsights({
      arrange: ({ stores }) => stores.blockRules.upsert(buildRule({ dailyLimitMinutes: 90 })),
    });
    await app.openApp('Video');
    await app.advanceTime({ minutes: 10 });

    await runAndSettle(() => app.device.foreground.showLauncher());

    expect(screen.getByLabelText('Distraction: 10m, 25% of screen time')).toBeVisible();
  });

  it('shows blocked and dismissed opens', async () => {
    await renderInsights({
      arrange: ({ stores, device }) => {
        device.blockEnforcer.recordBlockedOpen('com.example.video');
        device.blockEnforcer.recordBlockedOpen('com.example.video');
        stores.usage.recordDismissedOpen('com.example.chat');
      },
    });

    expect(screen.getByLabelText(/^Blocked: 2/)).toBeVisible();
    expect(screen.getByLabelText(/^Dismissed: 1/)).toBeVisible();
  });
});

describe('states', () => {
  it('shows the figures once usage access is granted', async () => {
    const app = await renderInsights({ permissions: { usage: false } });
    await pressByRole('button', 'Grant usage access');

    await runAndSettle(() => app.device.permissions.setGranted('usage', true));

    expect(screen.getByText('30m')).toBeVisible();
  });

  it('shows progress during the first import', async () => {
    await renderInsights({
      arrangeDevice: ({ usageStats }) => {
        jest.spyOn(usageStats, 'queryUsage').mockReturnValue(new Promise(() => {}));
      },
    });

    expect(screen.getByText('Counting your screen time')).toBeVisible();
  });

  it('recovers from a failed import with Try again', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await renderInsights({
      arrangeDevice: (device) => {
        arrangeVisits(VISITS)(device);
        device.usageStats.queryError = new Error('Unreadable events');
      },
    });
    app.device.usageStats.queryError = null;

    await pressByRole('button', 'Try again');

    expect(screen.getByText('30m')).toBeVisible();
  });

  it('keeps the stored figures when a later import fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await renderInsights();
    app.device.usageStats.queryError = new Error('Unreadable events');

    await app.advanceTime({ minutes: 1 });

    expect(screen.getByText('Couldn’t update your screen time.')).toBeVisible();
    expect(screen.getByText('30m')).toBeVisible();
  });
});

import { createInstalledApp } from '@dev/Fakes/placeholderApps';
import { buildRule } from '@test/factories/blocker';
import { getLaunchedLabels } from '@test/factories/launcher';
import { pressByRole } from '@test/interactions/controls';
import { renderApp, runAndSettle } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const renderAppList = (options = {}) => renderApp({ route: ['AppList'], ...options });

const search = (query) =>
  runAndSettle(() => fireEvent.changeText(screen.getByRole('searchbox'), query));

const pressEnter = () =>
  runAndSettle(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));

function addVideoUsage(device, minutes) {
  const endMs = device.clock.getEpochMs();
  device.usageStats.addIntervals([
    {
      packageName: 'com.example.video',
      startMs: endMs - minutes * 60_000,
      endMs,
      countsAsOpen: true,
    },
  ]);
}

describe('launching', () => {
  it('launches an app on a tap and returns to Home', async () => {
    const app = await renderAppList();

    await pressByRole('button', 'Bank');

    expect(getLaunchedLabels(app)).toEqual(['Bank']);
    expect(app.getRouteName()).toBe('Home');
  });

  it('reports a launch that fails', async () => {
    const { device } = await renderAppList();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    device.installedApps.launchApp = () => Promise.reject(new Error('Activity not found'));

    await pressByRole('button', 'Bank');

    expect(screen.getByText(/^Couldn’t open Bank/)).toBeOnTheScreen();
  });
});

describe('closing', () => {
  async function dragList({ startOffset, velocity }) {
    const row = screen.getByRole('button', { name: 'Bank' });
    fireEvent(row, 'scrollBeginDrag', { nativeEvent: { contentOffset: { y: startOffset } } });
    const nativeEvent = { contentOffset: { y: 0 }, velocity: { y: velocity } };
    await runAndSettle(() => fireEvent(row, 'scrollEndDrag', { nativeEvent }));
  }

  it('returns to Home on a swipe down at the top of the list', async () => {
    const app = await renderAppList();

    await dragList({ startOffset: 0, velocity: 1.5 });

    expect(app.getRouteName()).toBe('Home');
  });

  it.each([
    ['only scrolls the list to its top', { startOffset: 300, velocity: 1.5 }],
    ['ends at rest', { startOffset: 0, velocity: 0 }],
  ])('stays open after a drag that %s', async (_, drag) => {
    const app = await renderAppList();

    await dragList(drag);

    expect(app.getRouteName()).toBe('AppList');
  });
});

describe('search', () => {
  it('opens the first result on Enter', async () => {
    const app = await renderAppList();
    await search('cafe');

    await pressEnter();

    expect(getLaunchedLabels(app)).toEqual(['Café']);
  });

  it.each([' ', 'xyz'])('opens nothing on Enter with the query "%s"', async (query) => {
    const app = await renderAppList();
    await search(query);

    await pressEnter();

    expect(getLaunchedLabels(app)).toEqual([]);
  });

  it('does not find a hidden app', async () => {
    await renderAppList({
      arrange: ({ stores, device }) =>
        stores.launcherPrefs.hideApp(device.installedApps.getApp('Video')),
    });

    await search('video');

    expect(screen.getByText('No apps found')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  it('adds an app when it is installed', async () => {
    const { device } = await renderAppList();

    await runAndSettle(() => device.installedApps.install(createInstalledApp('Atlas')));

    expect(screen.getByRole('button', { name: 'Atlas' })).toBeOnTheScreen();
  });

  it('marks a work-profile app', async () => {
    await renderAppList();

    expect(screen.getByLabelText('Calendar, Work')).toBeOnTheScreen();
  });

  it.each([
    [[], 'Video, 37m today'],
    [[buildRule({ dailyLimitMinutes: 45 })], 'Video, 8m left'],
    [[buildRule({ dailyLimitMinutes: 30 })], 'Video, Limit reached'],
    [[buildRule()], 'Video, Blocked'],
  ])('marks an app with 37 minutes of use (case %#)', async (rules, expectedLabel) => {
    await renderAppList({
      arrangeDevice: (device) => addVideoUsage(device, 37),
      arrange: ({ stores }) => stores.blockRules.save(rules),
    });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('does not mark an app as blocked while blocking is off', async () => {
    await renderAppList({
      permissions: { accessibility: false },
      arrange: ({ stores }) => stores.blockRules.upsert(buildRule()),
    });

    expect(screen.getByLabelText('Video')).toBeOnTheScreen();
  });

  it('greys out an app at its limit', async () => {
    await renderAppList({
      arrangeDevice: (device) => addVideoUsage(device, 30),
      arrange: ({ stores }) => {
        stores.theme.save('dark');
        stores.blockRules.upsert(buildRule({ dailyLimitMinutes: 30 }));
      },
    });

    expect(screen.getByText('Video')).toHaveStyle({ color: '#B3B7B9' });
  });

  it('lists the apps on a retry after a failed listing', async () => {
    await renderAppList({
      arrangeDevice: ({ installedApps }) =>
        jest.spyOn(installedApps, 'listApps').mockRejectedValueOnce(new Error('Timeout')),
    });

    await pressByRole('button', 'Try again');

    expect(screen.getByRole('button', { name: 'Bank' })).toBeOnTheScreen();
  });
});

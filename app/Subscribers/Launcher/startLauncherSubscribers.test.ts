import {
  createInstalledApp,
  PLACEHOLDER_APPS,
  WORK_PROFILE_SERIAL,
} from '@dev/Fakes/placeholderApps';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { addForecastWidget, getPinLabels, pinApps } from '@test/factories/launcher';

const startWithPins = (labels) =>
  createTestRuntime({ arrange: (context) => pinApps(context, labels) });

/** Restores the pins of one device onto a device that has only the Phone app. */
async function restorePinsOntoNewDevice(labels) {
  const { stores } = await startWithPins(labels);
  const { pinnedApps } = stores.database.readSnapshot();
  return createTestRuntime({
    apps: [createInstalledApp('Phone')],
    arrange: (context) => context.stores.database.replaceSnapshot({ pinnedApps }),
  });
}

describe('pins', () => {
  it('removes the pin of an uninstalled app', async () => {
    const runtime = await startWithPins(['Mail', 'Maps']);
    const { installedApps } = runtime.device;

    installedApps.uninstall(installedApps.getApp('Mail'));
    await flushPromises();

    expect(getPinLabels(runtime)).toEqual(['Maps']);
  });

  it('removes the pin of an app that was uninstalled while the process was not running', async () => {
    const runtime = await startWithPins(['Mail', 'Maps']);
    const { installedApps } = runtime.device;
    runtime.kill();
    installedApps.uninstall(installedApps.getApp('Mail'));

    await runtime.restart();

    expect(getPinLabels(runtime)).toEqual(['Maps']);
  });

  it('keeps the pin of a paused work profile', async () => {
    const runtime = await startWithPins(['Calendar']);

    runtime.device.installedApps.setUnavailableProfiles([WORK_PROFILE_SERIAL]);
    await flushPromises();

    expect(getPinLabels(runtime)).toEqual(['Calendar']);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('Package manager is unavailable'))],
    ['is empty', () => Promise.resolve({ apps: [], unavailableProfileSerials: [] })],
  ])('keeps every pin when the listing %s', async (_, listApps) => {
    const runtime = await startWithPins(['Mail', 'Maps']);
    runtime.device.installedApps.listApps = listApps;

    await runtime.restart();

    expect(getPinLabels(runtime)).toEqual(['Mail', 'Maps']);
  });

  it('keeps restored pins whose apps are not installed yet', async () => {
    const runtime = await restorePinsOntoNewDevice(['Phone', 'Maps']);

    expect(getPinLabels(runtime)).toEqual(['Phone', 'Maps']);
  });

  it('removes a restored pin once its app has been installed and uninstalled', async () => {
    const runtime = await restorePinsOntoNewDevice(['Phone', 'Maps']);
    runtime.device.installedApps.install(createInstalledApp('Maps'));
    await flushPromises();

    runtime.device.installedApps.uninstall(createInstalledApp('Maps'));
    await flushPromises();

    expect(getPinLabels(runtime)).toEqual(['Phone']);
  });
});

describe('installed apps', () => {
  it('keeps the last listing when a later one fails', async () => {
    const { stores, device } = await createTestRuntime();
    device.installedApps.listApps = () => Promise.reject(new Error('Binder transaction failed'));

    await stores.installedApps.refresh();

    expect(stores.installedApps.getState().apps).toHaveLength(PLACEHOLDER_APPS.length);
  });

  it('does not rebuild the list when nothing has changed', async () => {
    const { stores } = await createTestRuntime();
    const { apps } = stores.installedApps.getState();

    await stores.installedApps.refresh();

    expect(stores.installedApps.getState().apps).toBe(apps);
  });

  it('sorts again when the locale changes', async () => {
    const apps = ['Äpple', 'Zoo'].map((label) => createInstalledApp(label));
    const { stores, device } = await createTestRuntime({ apps });

    device.clock.setFormatSettings({ languageTag: 'sv-SE' });
    stores.clock.refresh();

    expect(stores.installedApps.getState().apps.map((app) => app.label)).toEqual(['Zoo', 'Äpple']);
  });

  it('keeps an app hidden when an update changes its activity', async () => {
    const { stores, device } = await createTestRuntime({ apps: [createInstalledApp('Video')] });
    stores.launcherPrefs.hideApp(device.installedApps.getApp('Video'));

    device.installedApps.update(device.installedApps.getApp('Video'), { activityName: 'Player' });
    await flushPromises();

    expect(stores.installedApps.getState().apps).toMatchObject([{ isHidden: true }]);
  });
});

describe('a return to the launcher', () => {
  async function countListingsOnReturn({ device, advanceTime }, absence) {
    const listApps = jest.spyOn(device.installedApps, 'listApps');
    listApps.mockClear();
    device.lifecycle.pause();
    await advanceTime(absence);
    device.lifecycle.resume();
    await flushPromises();
    return listApps.mock.calls.length;
  }

  it('does not list the apps within an hour of the last listing', async () => {
    const runtime = await createTestRuntime();

    expect(await countListingsOnReturn(runtime, { minutes: 59 })).toBe(0);
  });

  it('lists the apps an hour after the last listing', async () => {
    const runtime = await createTestRuntime();

    expect(await countListingsOnReturn(runtime, { minutes: 60 })).toBe(1);
  });

  it('lists the apps when the last listing failed', async () => {
    const runtime = await createTestRuntime();
    const { device, stores } = runtime;
    jest.spyOn(device.installedApps, 'listApps').mockRejectedValueOnce(new Error('Timeout'));
    await stores.installedApps.refresh();

    expect(await countListingsOnReturn(runtime, { minutes: 1 })).toBe(1);
  });
});

describe('system widget ids', () => {
  it('releases the id of a removed widget', async () => {
    const { stores, device } = await createTestRuntime({ arrange: addForecastWidget });

    stores.widgets.removeWidget(stores.widgets.getState()[0].id);
    await flushPromises();

    expect(device.systemWidgets.listAllocatedIds()).toEqual([]);
  });

  it('releases only the unused ids at start-up', async () => {
    const { device, restart } = await createTestRuntime({ arrange: addForecastWidget });
    device.systemWidgets.allocateWidget('music');

    await restart();

    expect(device.systemWidgets.listAllocatedIds()).toEqual([1]);
  });

  it('releases the id when the process dies between the two writes of an addition', async () => {
    const runtime = await createTestRuntime();
    runtime.stores.theme.save('dark');
    runtime.device.storage.failFromWrite(2);
    await expect(addForecastWidget(runtime)).rejects.toThrow('Simulated write failure');

    await runtime.restart();

    expect(runtime.device.systemWidgets.listAllocatedIds()).toEqual([]);
  });
});

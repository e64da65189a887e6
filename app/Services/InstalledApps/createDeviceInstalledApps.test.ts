import { InstalledAppsModule } from '../../../modules/device/src/InstalledAppsModule';
import { createDeviceInstalledApps } from './createDeviceInstalledApps';

jest.mock('../../../modules/device/src/InstalledAppsModule', () => ({
  InstalledAppsModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock(['listApps', 'launchApp', 'openAppInfo', 'requestUninstall']),
}));

const WORK_APP = { packageName: 'com.example.mail', activityName: 'Inbox', profileSerial: 10 };

test.each([
  ['launchApp', ['com.example.mail', 'Inbox', 10]],
  ['openAppInfo', ['com.example.mail', 'Inbox', 10]],
  ['requestUninstall', ['com.example.mail', 10]],
])('%s addresses the app in its own profile', async (name, expectedArguments) => {
  await createDeviceInstalledApps()[name](WORK_APP);

  expect(InstalledAppsModule[name]).toHaveBeenCalledWith(...expectedArguments);
});

test('returns the native app list', async () => {
  InstalledAppsModule.listApps.mockResolvedValue({ apps: [], unavailableProfileSerials: [10] });

  expect(await createDeviceInstalledApps().listApps()).toEqual({
    apps: [],
    unavailableProfileSerials: [10],
  });
});

test('reports a package change', () => {
  const listener = jest.fn();
  createDeviceInstalledApps().onAppsChanged(listener);

  InstalledAppsModule.emit('onAppsChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

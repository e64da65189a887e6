import { FakeDeviceClock } from '@dev/Fakes/FakeDeviceClock';
import { PermissionsAndroid, Platform } from 'react-native';

import { PermissionsModule } from '../../../modules/device/src/PermissionsModule';
import { createDevicePermissions } from './createDevicePermissions';

jest.mock('../../../modules/device/src/PermissionsModule', () => ({
  PermissionsModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock(['requestHomeRole', 'openSettings']),
}));

function createPermissions({ apiLevel = 36, isGranted = false, responseMs = 2000 } = {}) {
  const clock = new FakeDeviceClock();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
    clock.advance(responseMs);
    return isGranted ? 'granted' : 'never_ask_again';
  });
  PermissionsModule.requestHomeRole.mockImplementation(async () => {
    clock.advance(responseMs);
    return isGranted;
  });
  return createDevicePermissions(clock);
}

const DIALOG_KEYS = ['home', 'microphone', 'notifications'];

beforeEach(() => jest.clearAllMocks());

test.each([
  ['microphone', 'android.permission.RECORD_AUDIO'],
  ['notifications', 'android.permission.POST_NOTIFICATIONS'],
])('requests %s as %s', async (key, expectedPermission) => {
  await createPermissions().request(key);

  expect(PermissionsAndroid.request).toHaveBeenCalledWith(expectedPermission);
});

test.each(DIALOG_KEYS)('does not open settings after the user refuses %s', async (key) => {
  await createPermissions({ responseMs: 2000 }).request(key);

  expect(PermissionsModule.openSettings).not.toHaveBeenCalled();
});

test.each(DIALOG_KEYS)('opens settings when Android suppresses the %s dialog', async (key) => {
  await createPermissions({ responseMs: 100 }).request(key);

  expect(PermissionsModule.openSettings).toHaveBeenCalledWith(key);
});

test.each(DIALOG_KEYS)('does not open settings when %s is already granted', async (key) => {
  await createPermissions({ isGranted: true, responseMs: 0 }).request(key);

  expect(PermissionsModule.openSettings).not.toHaveBeenCalled();
});

test.each(['accessibility', 'usage', 'overlay', 'notificationListener', 'exactAlarms'])(
  'opens settings for %s, which has no dialog',
  async (key) => {
    await createPermissions().request(key);

    expect(PermissionsModule.openSettings).toHaveBeenCalledWith(key);
  },
);

test('opens settings for notifications before Android 13', async () => {
  await createPermissions({ apiLevel: 32 }).request('notifications');

  expect(PermissionsModule.openSettings).toHaveBeenCalledWith('notifications');
});

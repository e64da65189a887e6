import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './createDeviceStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('opens a bucket as an MMKV instance that recovers a damaged file', () => {
  createDeviceStorage().openBucket('a.2027');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'a.2027', recoveryStrategy: 'recover-on-error' });
});

import { createMMKV } from 'react-native-mmkv';

import { createDeviceStorage } from './createDeviceStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('opens a bucket as an MMKV instance that recovers a damaged file', () => {
  createDeviceStorage().openBucket('a.2027');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'a.2027', recoveryStrategy: 'recover-on-error' });
});

test('throws when MMKV fails to remove a stored key', () => {
  jest.mocked(createMMKV).mockReturnValue({ remove: () => false, contains: () => true });

  const bucket = createDeviceStorage().openBucket('a.main');

  expect(() => bucket.remove('theme')).toThrow('Could not remove key "theme" from bucket "a.main"');
});

test('accepts the removal of an absent key', () => {
  jest.mocked(createMMKV).mockReturnValue({ remove: () => false, contains: () => false });

  const bucket = createDeviceStorage().openBucket('a.main');

  expect(() => bucket.remove('theme')).not.toThrow();
});

import { performAndroidHapticsAsync } from 'expo-haptics';

import { createDeviceHaptics } from './createDeviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', 'clock-tick'],
  ['impact', 'long-press'],
  ['success', 'context-click'],
])('plays %s as %s', (effect, expectedType) => {
  createDeviceHaptics().play(effect);

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(expectedType);
});

test('logs a failure instead of throwing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('Not supported');
  jest.mocked(performAndroidHapticsAsync).mockRejectedValueOnce(error);

  createDeviceHaptics().play('impact');
  await new Promise(setImmediate);

  expect(warn).toHaveBeenCalledWith('Haptic feedback failed', error);
});

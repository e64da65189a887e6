import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setStatusBarStyle } from 'expo-status-bar';
import { SystemBars } from 'react-native-edge-to-edge';

import { DisplayModule } from '../../../modules/device/src/DisplayModule';
import { createDeviceDisplay } from './createDeviceDisplay';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-status-bar', () => ({ setStatusBarStyle: jest.fn() }));
jest.mock('react-native-edge-to-edge', () => ({
  SystemBars: { setStyle: jest.fn(), setHidden: jest.fn() },
}));
jest.mock('../../../modules/device/src/DisplayModule', () => ({
  DisplayModule: { setOrientationLock: jest.fn(async () => {}) },
}));

const display = createDeviceDisplay();

beforeEach(() => jest.clearAllMocks());

test('passes the orientation lock to the native module', () => {
  display.setOrientationLock('portrait');

  expect(DisplayModule.setOrientationLock).toHaveBeenCalledWith('portrait');
});

test('styles each system bar through one library only', () => {
  display.setSystemBarStyle('dark');

  expect(setStatusBarStyle).toHaveBeenCalledWith('dark');
  expect(SystemBars.setStyle).toHaveBeenCalledWith({ navigationBar: 'dark' });
});

test('hides the bars and keeps the display on in full screen', () => {
  display.setFullScreen(true);

  expect(SystemBars.setHidden).toHaveBeenCalledWith(true);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('fullScreen');
});

test('shows the bars and lets the display sleep after full screen', () => {
  display.setFullScreen(false);

  expect(SystemBars.setHidden).toHaveBeenCalledWith(false);
  expect(deactivateKeepAwake).toHaveBeenCalledWith('fullScreen');
});

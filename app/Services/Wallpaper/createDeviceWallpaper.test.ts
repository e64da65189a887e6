import { WallpaperModule } from '../../../modules/device/src/WallpaperModule';
import { createDeviceWallpaper } from './createDeviceWallpaper';

jest.mock('../../../modules/device/src/WallpaperModule', () => ({
  WallpaperModule: jest
    .requireActual('@test/createNativeModuleMock')
    .createNativeModuleMock(['getColors', 'openWallpaperPicker']),
}));

test.each(['getColors', 'openWallpaperPicker'])('%s calls the native module', async (name) => {
  await createDeviceWallpaper()[name]();

  expect(WallpaperModule[name]).toHaveBeenCalledWith();
});

test('reports a change of colours', () => {
  const listener = jest.fn();
  createDeviceWallpaper().onColorsChanged(listener);

  WallpaperModule.emit('onColorsChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

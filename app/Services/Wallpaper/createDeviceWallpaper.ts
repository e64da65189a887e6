import { toUnsubscribe } from '@Services/unsubscribe';

import { WallpaperModule } from '../../../modules/device/src/WallpaperModule';
import type { WallpaperService } from './WallpaperService';

export function createDeviceWallpaper(): WallpaperService {
  return {
    getColors: () => WallpaperModule.getColors(),
    onColorsChanged: (listener) =>
      toUnsubscribe(WallpaperModule.addListener('onColorsChanged', listener)),
    openWallpaperPicker: () => WallpaperModule.openWallpaperPicker(),
  };
}

import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { WallpaperName } from '@dev/Fakes/FakeWallpaperService';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Choice } from './Controls';

export function WallpaperChoice({ device }: { device: FakeDevice }): ReactElement {
  return (
    <Choice<WallpaperName>
      label="Wallpaper"
      options={{ Dark: 'dark', Light: 'light' }}
      value={useStore(device.wallpaper.state).name}
      onChange={(name) => device.wallpaper.setWallpaper(name)}
    />
  );
}

import type { Unsubscribe } from '@Services/unsubscribe';
import type { WallpaperColors, WallpaperService } from '@Services/Wallpaper/WallpaperService';
import { createStore } from 'zustand/vanilla';

import type { SystemScreenDialog } from './systemScreen';

export const WALLPAPERS = {
  dark: { colors: ['#1C2B40', '#37324A', '#7A4B38'], supportsDarkText: false },
  light: { colors: ['#E3ECF4', '#F1E7E4', '#F8CFAE'], supportsDarkText: true },
} satisfies Record<string, WallpaperColors>;

export type WallpaperName = keyof typeof WALLPAPERS;

export class FakeWallpaperService implements WallpaperService {
  readonly state = createStore<{ name: WallpaperName; colors: WallpaperColors | null }>(() => ({
    name: 'dark',
    colors: WALLPAPERS.dark,
  }));

  constructor(private readonly systemScreens: SystemScreenDialog) {}

  getColors = (): Promise<WallpaperColors | null> => Promise.resolve(this.state.getState().colors);

  onColorsChanged = (listener: () => void): Unsubscribe => this.state.subscribe(() => listener());

  openWallpaperPicker = (): Promise<void> => this.systemScreens.show({ type: 'wallpaperPicker' });

  setWallpaper(name: WallpaperName): void {
    this.state.setState({ name, colors: WALLPAPERS[name] });
  }

  setColors(colors: WallpaperColors | null): void {
    this.state.setState({ colors });
  }
}

import type { Unsubscribe } from '@Services/unsubscribe';

export interface WallpaperColors {
  /** The wallpaper's dominant colours as `#RRGGBB`, most dominant first. */
  colors: string[];
  /** Android's own hint; null before Android 12. */
  supportsDarkText: boolean | null;
}

export interface WallpaperService {
  /** Resolves to null when Android reports no colours. */
  getColors(): Promise<WallpaperColors | null>;
  onColorsChanged(listener: () => void): Unsubscribe;
  openWallpaperPicker(): Promise<void>;
}

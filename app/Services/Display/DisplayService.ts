export type OrientationLock = 'free' | 'portrait' | 'landscape';

export interface DisplayService {
  setOrientationLock(lock: OrientationLock): void;
  /** Sets the colour of the icons in the system bars. */
  setSystemBarStyle(style: 'light' | 'dark'): void;
  /** Hides the system bars and keeps the display on. */
  setFullScreen(isFullScreen: boolean): void;
}

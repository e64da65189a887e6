import type { FakeClockOptions } from '@dev/Fakes/FakeDeviceClock';
import type { Orientation } from '@dev/Fakes/FakeDisplayService';
import type { PermissionOptions } from '@dev/Fakes/FakePermissionService';
import type { WallpaperName } from '@dev/Fakes/FakeWallpaperService';

/** The initial state of an erased phone. */
export interface PhoneSetup extends FakeClockOptions {
  /** Defaults to 'empty'. */
  dataSet?: 'empty' | 'sample';
  /** Defaults to 'all'. */
  permissions?: PermissionOptions;
  /** Defaults to true. */
  isOnboardingComplete?: boolean;
  /** Starts at the browser's time and zone, and runs. By default the clock is frozen at `time`. */
  usesRealTime?: boolean;
  fontScale?: number;
  orientation?: Orientation;
  wallpaper?: WallpaperName;
  /** Defaults to `EXPO_PUBLIC_API_URL`. */
  apiUrl?: string;
}

export const SAMPLE_SETUP: PhoneSetup = { dataSet: 'sample', usesRealTime: true };

export const FRESH_INSTALL_SETUP: PhoneSetup = {
  permissions: 'none',
  isOnboardingComplete: false,
  usesRealTime: true,
};

const SETUP_PARAMETER = 'setup';

export function createSetupPath(setup: PhoneSetup): string {
  return `/?${SETUP_PARAMETER}=${encodeURIComponent(JSON.stringify(setup))}`;
}

/** Removes the set-up from the address, so that a reload keeps the phone's state. */
export function takeSetupFromAddress(): PhoneSetup | null {
  const text = new URLSearchParams(window.location.search).get(SETUP_PARAMETER);
  window.history.replaceState(null, '', '/');
  return text === null ? null : (JSON.parse(text) as PhoneSetup);
}

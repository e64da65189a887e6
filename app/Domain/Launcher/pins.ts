import {
  type AppReference,
  findReferencedApp,
  getAppKey,
  isSameApp,
  listPackageActivities,
  removeDuplicateApps,
  toAppReference,
} from './appReference';
import type { AppIdentity, InstalledAppList } from './installedApp';

export const MAX_PIN_COUNT = 8;

export function isPinned(pins: readonly AppReference[], app: AppIdentity): boolean {
  return pins.some((pin) => isSameApp(pin, app));
}

/** Returns null when `pins` already has `MAX_PIN_COUNT` other apps. */
export function addPin(
  pins: readonly AppReference[],
  app: AppReference,
): readonly AppReference[] | null {
  if (isPinned(pins, app)) {
    return pins;
  }
  return pins.length < MAX_PIN_COUNT ? [...pins, toAppReference(app)] : null;
}

export function replacePin(
  pins: readonly AppReference[],
  oldPin: AppIdentity,
  app: AppReference,
): AppReference[] {
  return removeDuplicateApps(
    pins.map((pin) => (isSameApp(pin, oldPin) ? toAppReference(app) : pin)),
  );
}

/**
 * Brings the pins up to date with `listing`. An absent app loses its pin only if its key is in
 * `seenAppKeys` and its profile is available: a pin restored from a backup waits for its app.
 */
export function reconcilePins(
  pins: readonly AppReference[],
  { apps, unavailableProfileSerials }: InstalledAppList,
  seenAppKeys: readonly string[],
): AppReference[] {
  return removeDuplicateApps(
    pins.flatMap((pin) => {
      if (unavailableProfileSerials.includes(pin.profileSerial)) {
        return [pin];
      }
      const app = findReferencedApp(pin, apps) ?? listPackageActivities(pin, apps)[0];
      if (app) {
        return [toAppReference(app)];
      }
      return seenAppKeys.includes(getAppKey(pin)) ? [] : [pin];
    }),
  );
}

/** Returns the keys of the pins whose app is, or was, installed on this device. */
export function listSeenAppKeys(
  pins: readonly AppReference[],
  { apps }: InstalledAppList,
  seenAppKeys: readonly string[],
): string[] {
  const knownKeys = new Set([...seenAppKeys, ...apps.map(getAppKey)]);
  return pins.map(getAppKey).filter((key) => knownKeys.has(key));
}

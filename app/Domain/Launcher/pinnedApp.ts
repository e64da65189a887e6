import { type AppReference, getAppKey, listPackageActivities } from './appReference';
import { type AppRename, getDisplayLabel } from './appRename';
import type { InstalledAppList } from './installedApp';

type Availability = 'available' | 'paused' | 'notInstalled';

export interface PinnedApp extends AppReference {
  key: string;
  displayLabel: string;
  availability: Availability;
}

function getAvailability(pin: AppReference, listing: InstalledAppList): Availability {
  if (listing.unavailableProfileSerials.includes(pin.profileSerial)) {
    return 'paused';
  }
  return listPackageActivities(pin, listing.apps).length > 0 ? 'available' : 'notInstalled';
}

/** Every pin counts as available while `listing` is null. */
export function listPinnedApps(
  pins: readonly AppReference[],
  renames: readonly AppRename[],
  listing: InstalledAppList | null,
): PinnedApp[] {
  return pins.map((pin) => ({
    ...pin,
    key: getAppKey(pin),
    displayLabel: getDisplayLabel(pin, renames),
    availability: listing === null ? 'available' : getAvailability(pin, listing),
  }));
}

import {
  type AppReference,
  appReferenceSchema,
  omitApp,
  toAppReference,
  updateReferences,
} from '@Domain/Launcher/appReference';
import { type AppRename, appRenameSchema, setRename } from '@Domain/Launcher/appRename';
import { DEFAULT_HOME_LOOK, type HomeLook, homeLookSchema } from '@Domain/Launcher/homeLook';
import type { AppIdentity, InstalledAppList } from '@Domain/Launcher/installedApp';
import { type LaunchDelay, launchDelaySchema, setDelaySeconds } from '@Domain/Launcher/launchDelay';
import { moveItem } from '@Domain/Launcher/moveItem';
import { addPin, listSeenAppKeys, reconcilePins, replacePin } from '@Domain/Launcher/pins';
import type { Database } from '@Stores/Database/Database';
import type { ReadonlyStore, StoredList } from '@Stores/Database/storeTypes';
import * as v from 'valibot';

/** Each action throws, with the state unchanged, when storage fails. */
export interface LauncherPrefsStore {
  pins: ReadonlyStore<readonly AppReference[]>;
  hiddenApps: ReadonlyStore<readonly AppReference[]>;
  renames: ReadonlyStore<readonly AppRename[]>;
  launchDelays: ReadonlyStore<readonly LaunchDelay[]>;
  homeLook: ReadonlyStore<HomeLook>;
  /** Returns false, and changes nothing, when all pins are taken. */
  pinApp(app: AppReference): boolean;
  unpinApp(app: AppIdentity): void;
  replacePin(oldPin: AppIdentity, app: AppReference): void;
  movePin(fromIndex: number, toIndex: number): void;
  hideApp(app: AppReference): void;
  unhideApp(app: AppIdentity): void;
  renameApp(app: AppReference, text: string): void;
  setLaunchDelay(packageName: string, seconds: number | null): void;
  updateHomeLook(changes: Partial<HomeLook>): void;
  /** Follows app updates and removals. Writes only what changed. */
  reconcile(listing: InstalledAppList): void;
}

function saveIfChanged<T>(list: StoredList<T>, items: readonly T[]): void {
  if (JSON.stringify(items) !== JSON.stringify(list.getState())) {
    list.save(items);
  }
}

export function createLauncherPrefsStore(database: Database): LauncherPrefsStore {
  const openBackedUpList = <T>(key: string, schema: v.GenericSchema<unknown, T>): StoredList<T> =>
    database.openList({ key, schema, backupScope: 'always' });

  const pins = openBackedUpList('pinnedApps', appReferenceSchema);
  const hiddenApps = openBackedUpList('hiddenApps', appReferenceSchema);
  const renames = openBackedUpList('appRenames', appRenameSchema);
  const launchDelays = openBackedUpList('launchDelays', launchDelaySchema);
  const seenAppKeys = database.openList({
    key: 'seenPinnedAppKeys',
    schema: v.string(),
    backupScope: 'never',
  });
  const homeLook = database.openValue({
    key: 'homeLook',
    schema: homeLookSchema,
    defaultValue: DEFAULT_HOME_LOOK,
    backupScope: 'always',
  });

  return {
    pins,
    hiddenApps,
    renames,
    launchDelays,
    homeLook,
    pinApp: (app) => {
      const nextPins = addPin(pins.getState(), app);
      if (nextPins !== null) {
        pins.save(nextPins);
      }
      return nextPins !== null;
    },
    unpinApp: (app) => pins.save(omitApp(pins.getState(), app)),
    replacePin: (oldPin, app) => pins.save(replacePin(pins.getState(), oldPin, app)),
    movePin: (fromIndex, toIndex) => pins.save(moveItem(pins.getState(), fromIndex, toIndex)),
    hideApp: (app) =>
      hiddenApps.save([...omitApp(hiddenApps.getState(), app), toAppReference(app)]),
    unhideApp: (app) => hiddenApps.save(omitApp(hiddenApps.getState(), app)),
    renameApp: (app, text) => renames.save(setRename(renames.getState(), app, text)),
    setLaunchDelay: (packageName, seconds) =>
      launchDelays.save(setDelaySeconds(launchDelays.getState(), packageName, seconds)),
    updateHomeLook: (changes) =>
      homeLook.save(v.parse(homeLookSchema, { ...homeLook.getState(), ...changes })),
    reconcile: (listing) => {
      saveIfChanged(pins, reconcilePins(pins.getState(), listing, seenAppKeys.getState()));
      saveIfChanged(seenAppKeys, listSeenAppKeys(pins.getState(), listing, seenAppKeys.getState()));
      saveIfChanged(hiddenApps, updateReferences(hiddenApps.getState(), listing.apps));
      saveIfChanged(renames, updateReferences(renames.getState(), listing.apps));
    },
  };
}

import { type ScratchNote, scratchNoteSchema } from '@Domain/Launcher/widget';
import type { WallpaperColors } from '@Services/Wallpaper/WallpaperService';
import type { StoredValue } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createInstalledAppStore, type InstalledAppStore } from './installedAppStore';
import { createLauncherPrefsStore, type LauncherPrefsStore } from './launcherPrefsStore';
import { createWidgetStore, type WidgetStore } from './widgetStore';

const wallpaperColorsSchema = v.nullable(
  v.object({
    colors: v.array(v.pipe(v.string(), v.hexColor())),
    supportsDarkText: v.nullable(v.boolean()),
  }),
);

export interface LauncherStores {
  installedApps: InstalledAppStore;
  launcherPrefs: LauncherPrefsStore;
  widgets: WidgetStore;
  scratchNote: StoredValue<ScratchNote>;
  /** The scratchpad's text after a failed save, kept in memory for the next attempt. */
  unsavedNoteText: StoreApi<string | null>;
  /** Stored, so that Home's first frame already has the right text colour. */
  wallpaperColors: StoredValue<WallpaperColors | null>;
}

export function createLauncherStores(dependencies: StoreDependencies): LauncherStores {
  const { database } = dependencies;
  const launcherPrefs = createLauncherPrefsStore(database);

  return {
    launcherPrefs,
    installedApps: createInstalledAppStore(dependencies, launcherPrefs),
    widgets: createWidgetStore(dependencies),
    scratchNote: database.openValue({
      key: 'scratchNote',
      schema: scratchNoteSchema,
      defaultValue: { text: '', updatedAtEpochMs: null },
      backupScope: 'always',
    }),
    unsavedNoteText: createStore<string | null>(() => null),
    wallpaperColors: database.openValue({
      key: 'wallpaperColors',
      schema: wallpaperColorsSchema,
      defaultValue: null,
      backupScope: 'never',
    }),
  };
}

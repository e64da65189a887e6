import { DEFAULT_PROFILE_ID } from '@Domain/Blocker/blockProfile';
import { DEFAULT_SESSION_MINUTES, sessionMinutesSchema } from '@Domain/Focus/sessionLength';
import type { StoredValue } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import * as v from 'valibot';

import { createFocusStore, type FocusStore } from './focusStore';

const focusPrefsSchema = v.object({
  plannedMinutes: sessionMinutesSchema,
  blockProfileId: v.string(),
  isFullScreen: v.boolean(),
});

/** The choices of the Focus screen, which the next session starts with. */
export type FocusPrefs = v.InferOutput<typeof focusPrefsSchema>;

export interface FocusStores {
  focus: FocusStore;
  focusPrefs: StoredValue<FocusPrefs>;
}

export function createFocusStores(dependencies: StoreDependencies): FocusStores {
  return {
    focus: createFocusStore(dependencies),
    focusPrefs: dependencies.database.openValue({
      key: 'focusPrefs',
      schema: focusPrefsSchema,
      defaultValue: {
        plannedMinutes: DEFAULT_SESSION_MINUTES,
        blockProfileId: DEFAULT_PROFILE_ID,
        isFullScreen: false,
      },
      backupScope: 'always',
    }),
  };
}

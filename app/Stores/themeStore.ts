import * as v from 'valibot';

import type { Database } from './Database/Database';
import type { StoredValue } from './Database/storeTypes';

const themePreferenceSchema = v.picklist(['system', 'light', 'dark']);

export type ThemePreference = v.InferOutput<typeof themePreferenceSchema>;

export function createThemeStore(database: Database): StoredValue<ThemePreference> {
  return database.openValue({
    key: 'theme',
    schema: themePreferenceSchema,
    defaultValue: 'system',
    backupScope: 'always',
  });
}

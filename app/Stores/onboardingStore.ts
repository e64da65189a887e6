import * as v from 'valibot';

import type { Database } from './Database/Database';
import type { StoredValue } from './Database/storeTypes';

const onboardingProgressSchema = v.object({
  stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  isComplete: v.boolean(),
});

export type OnboardingStore = StoredValue<v.InferOutput<typeof onboardingProgressSchema>>;

/** Progress is stored because granting the home role can recreate the activity. */
export function createOnboardingStore(database: Database): OnboardingStore {
  return database.openValue({
    key: 'onboarding',
    schema: onboardingProgressSchema,
    defaultValue: { stepIndex: 0, isComplete: false },
    backupScope: 'never',
  });
}

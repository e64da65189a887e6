import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Database } from './Database/Database';
import type { ReadonlyStore } from './Database/storeTypes';

const onboardingProgressSchema = v.object({
  stepIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  isComplete: v.boolean(),
});

type OnboardingProgress = v.InferOutput<typeof onboardingProgressSchema>;

export interface OnboardingStore extends ReadonlyStore<OnboardingProgress> {
  /** Updates the state even when the write throws, so that full storage cannot block Home. */
  save(progress: OnboardingProgress): void;
}

/** Progress is stored because granting the home role can recreate the activity. */
export function createOnboardingStore(database: Database): OnboardingStore {
  const storedProgress = database.openValue({
    key: 'onboarding',
    schema: onboardingProgressSchema,
    defaultValue: { stepIndex: 0, isComplete: false },
    backupScope: 'never',
  });
  const { setState, ...store } = createStore<OnboardingProgress>(() => storedProgress.getState());

  return {
    ...store,
    save: (progress) => {
      setState(progress);
      storedProgress.save(progress);
    },
  };
}

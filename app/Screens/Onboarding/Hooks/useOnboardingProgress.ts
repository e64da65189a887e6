import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { useStore } from 'zustand';

export const STEP_NAMES = ['purpose', 'home', 'permissions', 'pins', 'distractions'] as const;

export type StepName = (typeof STEP_NAMES)[number];

const LAST_STEP_INDEX = STEP_NAMES.length - 1;

interface OnboardingProgress {
  stepIndex: number;
  stepName: StepName;
  isLastStep: boolean;
  /** Does nothing beyond the first or the last step. */
  moveStep(direction: 1 | -1): void;
  complete(): void;
}

export function useOnboardingProgress(): OnboardingProgress {
  const { onboarding } = useStores();
  const stepIndex = useStore(onboarding, (state) => Math.min(state.stepIndex, LAST_STEP_INDEX));

  return {
    stepIndex,
    stepName: STEP_NAMES[stepIndex] ?? 'purpose',
    isLastStep: stepIndex === LAST_STEP_INDEX,
    moveStep: (direction) => {
      const nextIndex = stepIndex + direction;
      if (nextIndex >= 0 && nextIndex <= LAST_STEP_INDEX) {
        trySave(() => onboarding.save({ stepIndex: nextIndex, isComplete: false }));
      }
    },
    complete: () => trySave(() => onboarding.save({ stepIndex, isComplete: true })),
  };
}

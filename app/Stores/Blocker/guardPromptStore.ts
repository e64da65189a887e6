import type { GuardDecision, GuardedChange } from '@Domain/Blocker/strictModeGuard';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import { createStore } from 'zustand/vanilla';

export interface GuardPrompt {
  change: GuardedChange;
  decision: Exclude<GuardDecision, { type: 'allowed' }>;
}

/** The Strict Mode dialog that is open, if any. */
export interface GuardPromptStore extends ReadonlyStore<GuardPrompt | null> {
  /** Resolves with the argument of `close`. An earlier prompt resolves to false. */
  open(prompt: GuardPrompt): Promise<boolean>;
  close(isConfirmed: boolean): void;
}

export function createGuardPromptStore(): GuardPromptStore {
  const { setState, ...store } = createStore<GuardPrompt | null>(() => null);
  let resolvePrompt: ((isConfirmed: boolean) => void) | null = null;

  function close(isConfirmed: boolean): void {
    resolvePrompt?.(isConfirmed);
    resolvePrompt = null;
    setState(null, true);
  }

  return {
    ...store,
    close,
    open: (prompt) =>
      new Promise((resolve) => {
        close(false);
        resolvePrompt = resolve;
        setState(prompt, true);
      }),
  };
}

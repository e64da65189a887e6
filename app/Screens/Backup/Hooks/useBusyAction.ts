import { useRef, useState } from 'react';

export interface BusyAction {
  isBusy: boolean;
  run(): Promise<void>;
}

/** Resolves after the next frame, so that a spinner is drawn before long synchronous work. */
export function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Runs `action` at most once at a time, and reports whether it is running. */
export function useBusyAction(action: () => Promise<void>): BusyAction {
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function run(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    await action().finally(() => {
      isRunningRef.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, run };
}

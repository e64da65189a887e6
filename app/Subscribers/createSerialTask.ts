/**
 * Wraps subscriber work so that runs never overlap and a failure never crashes the launcher.
 * Calls made during a run are merged into one further run. The returned promise resolves when the
 * work that the call requested has finished; a failure is logged under `name`.
 */
export function createSerialTask(
  name: string,
  work: () => void | Promise<void>,
): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    // Yielding first merges the calls of one synchronous change, such as a multi-key save.
    await Promise.resolve();
    while (isRunRequested) {
      isRunRequested = false;
      try {
        await work();
      } catch (error) {
        console.warn(`${name} failed`, error);
      }
    }
    activeRun = null;
  }

  return () => {
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  };
}

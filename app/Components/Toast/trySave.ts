import { showToast } from './showToast';

const SAVE_FAILED_MESSAGE = 'Couldn’t save that. Check your phone’s storage and try again.';

function reportFailure(error: unknown, message: string): false {
  console.warn('Action failed', error);
  showToast(message, { isError: true });
  return false;
}

/** Runs a synchronous save. If it throws, shows an error toast and returns false. */
export function trySave(save: () => void, failureMessage = SAVE_FAILED_MESSAGE): boolean {
  try {
    save();
    return true;
  } catch (error) {
    return reportFailure(error, failureMessage);
  }
}

/** Awaits `action`. If it rejects, shows `failureMessage` in an error toast and resolves false. */
export async function tryAction(
  action: () => Promise<unknown>,
  failureMessage: string,
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    return reportFailure(error, failureMessage);
  }
}

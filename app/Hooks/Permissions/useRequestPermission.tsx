import { ConsentDialog } from '@Components/Permissions/ConsentDialog';
import { tryAction } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { PermissionKey } from '@Domain/Launcher/permission';
import { useDialog } from '@Hooks/useDialog';

export const OPEN_FAILED_MESSAGE = 'Couldn’t open that setting.';

/**
 * Returns a function that shows the system's dialog or page for a permission, after the consent
 * dialog for `accessibility`. It reports a failure itself. Read the outcome with
 * `usePermissionState`: the promise can resolve while the system page is still open.
 */
export function useRequestPermission(): (key: PermissionKey) => Promise<void> {
  const { permissions } = useStores();
  const { present } = useDialog();

  async function requestConsent(): Promise<boolean> {
    const isAccepted = await present<true>((resolve) => (
      <ConsentDialog onAccept={() => resolve(true)} onDecline={() => resolve(null)} />
    ));
    return (
      isAccepted === true &&
      tryAction(() => permissions.setDetectionConsent(true), 'Couldn’t save your consent.')
    );
  }

  return async (key) => {
    const needsConsent = key === 'accessibility' && !permissions.getState().hasDetectionConsent;
    if (needsConsent && !(await requestConsent())) {
      return;
    }
    await tryAction(() => permissions.request(key), OPEN_FAILED_MESSAGE);
  };
}

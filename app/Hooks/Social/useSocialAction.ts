import { showToast } from '@Components/Toast/showToast';
import { useStores } from '@Contexts/RuntimeContext';
import type { AccountApi } from '@Services/Api/ApiClient';
import { isPermanentError } from '@Services/Api/ApiError';
import { describeApiError } from '@Services/Api/describeApiError';
import { useState } from 'react';

interface SocialAction {
  isPending: boolean;
  /** Sends the request, reloads the overview, and shows a toast. Resolves to true on success. */
  runAction(
    request: (api: AccountApi) => Promise<unknown>,
    successMessage: string,
  ): Promise<boolean>;
}

export function useSocialAction(): SocialAction {
  const { socialSession, socialCache } = useStores();
  const [isPending, setIsPending] = useState(false);

  const runAction: SocialAction['runAction'] = async (request, successMessage) => {
    setIsPending(true);
    try {
      await request(socialSession.getApi());
      await socialCache.refresh();
      showToast(successMessage);
      return true;
    } catch (error) {
      showToast(describeApiError(error), { isError: true });
      // A refusal usually means that the screen shows outdated data.
      if (isPermanentError(error)) {
        void socialCache.refresh();
      }
      return false;
    } finally {
      setIsPending(false);
    }
  };

  return { isPending, runAction };
}

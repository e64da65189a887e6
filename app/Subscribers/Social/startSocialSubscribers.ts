import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

import { startLiveUpdates } from './startLiveUpdates';
import { flushUploadQueue } from './uploadQueue';

export function startSocialSubscribers(runtime: AppRuntime): Unsubscribe[] {
  const { services, stores } = runtime;
  const { socialSession, socialCache } = stores;
  if (services.pushGateway === null) {
    return [];
  }

  const clearCacheIfSignedOut = createSerialTask('Social cache removal', () => {
    if (socialSession.getState() === null) {
      socialCache.clear();
    }
  });
  const flushUploads = createSerialTask('Social upload', async () => {
    const uploadCount = await flushUploadQueue(stores);
    if (uploadCount > 0 && socialCache.status.getState().observerCount > 0) {
      void socialCache.refresh();
    }
  });
  void clearCacheIfSignedOut();
  void flushUploads();

  return [
    socialSession.subscribe(clearCacheIfSignedOut),
    // Each successful refresh saves the profile, so a restored connection also causes a retry.
    socialSession.subscribe(flushUploads),
    stores.focus.history.subscribe(flushUploads),
    services.lifecycle.onResume(flushUploads),
    services.backgroundTask.onRun(flushUploads),
    ...startLiveUpdates(runtime, services.pushGateway),
  ];
}

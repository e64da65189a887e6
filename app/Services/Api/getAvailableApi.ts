import type { OnlineServices } from '@Services/OnlineServices';

import type { ApiClient } from './ApiClient';

/** For code that the screens reach only when the build has an API address. */
export function getAvailableApi({ api }: Pick<OnlineServices, 'api'>): ApiClient {
  if (api === null) {
    throw new Error('services.api is null, because the build has no API address');
  }
  return api;
}

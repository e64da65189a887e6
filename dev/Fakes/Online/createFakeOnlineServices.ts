import type { OnlineServices } from '@Services/OnlineServices';
import type { KeyValueStorage } from '@Services/Storage/KeyValueStorage';

import type { FakeDeviceClock } from '../FakeDeviceClock';
import type { FakeNetwork } from '../FakeNetwork';
import type { FakePermissionService } from '../FakePermissionService';

export interface FakeOnlineOptions {
  /** The address of the real server. The preview sets it from `EXPO_PUBLIC_API_URL`. */
  apiUrl?: string;
}

export interface FakeOnlineDependencies {
  clock: FakeDeviceClock;
  network: FakeNetwork;
  permissions: FakePermissionService;
  /** Persists across reloads of the preview. */
  storage: KeyValueStorage;
}

export type FakeOnlineServices = OnlineServices;

export function createFakeOnlineServices(
  _dependencies: FakeOnlineDependencies,
  _options: FakeOnlineOptions,
): FakeOnlineServices {
  return {};
}

import { createApiClient, type Fetch } from '@Services/Api/createApiClient';
import type { OnlineServices } from '@Services/OnlineServices';
import { createWebSocketGateway } from '@Services/Push/createWebSocketGateway';
import type { PushGateway } from '@Services/Push/PushGateway';
import type { KeyValueStorage } from '@Services/Storage/KeyValueStorage';
import type { TokenStorage } from '@Services/TokenStorage/TokenStorage';

import type { FakeNetwork } from '../FakeNetwork';
import type { FakePermissionService } from '../FakePermissionService';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakePushGateway } from './FakePushGateway';
import { FakeTokenStorage } from './FakeTokenStorage';

export interface ServerConnection {
  url: string;
  fetch: Fetch;
  createPushGateway(tokenStorage: TokenStorage): PushGateway;
}

/** With neither option, the device behaves as a build that has no API address. */
export interface FakeOnlineOptions {
  /** The address of the real server. The preview sets it from `EXPO_PUBLIC_API_URL`. */
  apiUrl?: string;
  /** An in-memory server, which takes precedence over `apiUrl`. */
  server?: ServerConnection;
}

interface FakeOnlineDependencies {
  network: FakeNetwork;
  permissions: FakePermissionService;
  /** Persists across reloads of the preview. */
  storage: KeyValueStorage;
}

export interface FakeOnlineServices extends OnlineServices {
  pushGateway: FakePushGateway | null;
  audioRecorder: FakeAudioRecorder;
}

function connectToRealServer(url: string): ServerConnection {
  return {
    url,
    fetch: (request) => fetch(request),
    createPushGateway: (tokenStorage) => createWebSocketGateway(url, tokenStorage),
  };
}

export function createFakeOnlineServices(
  { network, permissions, storage }: FakeOnlineDependencies,
  options: FakeOnlineOptions,
): FakeOnlineServices {
  const server = options.server ?? (options.apiUrl ? connectToRealServer(options.apiUrl) : null);
  const tokenStorage = new FakeTokenStorage(storage);

  return {
    api:
      server &&
      createApiClient(server.url, (request) =>
        network.isOnline() ? server.fetch(request) : Promise.reject(new TypeError('Offline')),
      ),
    pushGateway: server && new FakePushGateway(server.createPushGateway(tokenStorage), network),
    audioRecorder: new FakeAudioRecorder(permissions),
    tokenStorage,
  };
}

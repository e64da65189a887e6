import { createApiClient } from './Api/createApiClient';
import { createDeviceAudioRecorder } from './AudioRecorder/createDeviceAudioRecorder';
import type { OnlineServices } from './OnlineServices';
import { createWebSocketGateway } from './Push/createWebSocketGateway';
import { createDeviceTokenStorage } from './TokenStorage/createDeviceTokenStorage';

/** `apiUrl` has no trailing slash, and is null when the build has no usable API address. */
export function createDeviceOnlineServices({ apiUrl }: { apiUrl: string | null }): OnlineServices {
  const tokenStorage = createDeviceTokenStorage();
  return {
    api: apiUrl === null ? null : createApiClient(apiUrl, (request) => fetch(request)),
    pushGateway: apiUrl === null ? null : createWebSocketGateway(apiUrl, tokenStorage),
    audioRecorder: createDeviceAudioRecorder(),
    tokenStorage,
  };
}

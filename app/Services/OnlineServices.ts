import type { ApiClient } from './Api/ApiClient';
import type { AudioRecorder } from './AudioRecorder/AudioRecorder';
import type { PushGateway } from './Push/PushGateway';
import type { TokenStorage } from './TokenStorage/TokenStorage';

/** The services of the social and voice features. */
export interface OnlineServices {
  /** `api` and `pushGateway` are null when the build has no API address. */
  api: ApiClient | null;
  pushGateway: PushGateway | null;
  audioRecorder: AudioRecorder;
  tokenStorage: TokenStorage;
}

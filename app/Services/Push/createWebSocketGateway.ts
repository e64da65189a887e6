import type { ApiSchemas } from '@Services/Api/ApiClient';
import { createAsyncEmitter } from '@Services/createAsyncEmitter';
import { logRejection } from '@Services/logRejection';
import type { TokenStorage } from '@Services/TokenStorage/TokenStorage';
import type { Unsubscribe } from '@Services/unsubscribe';

import type { PushGateway, PushMessage } from './PushGateway';

const TOKEN_REJECTED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads out the clients of a server that has restarted. */
function getReconnectDelayMs(failureCount: number): number {
  const limitMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (limitMs * (1 + Math.random())) / 2;
}

export function createWebSocketGateway(apiUrl: string, tokenStorage: TokenStorage): PushGateway {
  const eventsUrl = `${apiUrl.replace(/^http(s?)/i, (_, suffix) => (suffix ? 'wss' : 'ws'))}/events`;
  const messages = createAsyncEmitter<PushMessage>('Push message');

  function register(): Unsubscribe {
    let isRegistered = true;
    let failureCount = 0;
    let socket: WebSocket | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function handleMessage({ data }: MessageEvent<string>): void {
      if (isRegistered) {
        failureCount = 0;
        void messages.emit(JSON.parse(data) as ApiSchemas['ServerEvent']);
      }
    }

    function handleClose({ code }: CloseEvent): void {
      if (!isRegistered) {
        return;
      }
      const isTokenRejected = code === TOKEN_REJECTED_CLOSE_CODE;
      if (isTokenRejected || failureCount === 0) {
        void messages.emit({ type: 'disconnected' });
      }
      if (!isTokenRejected) {
        reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount));
        failureCount += 1;
      }
    }

    async function openSocket(): Promise<void> {
      const token = await tokenStorage.read();
      if (!isRegistered || token === null) {
        return;
      }
      const authentication: ApiSchemas['AuthenticateMessage'] = { type: 'authenticate', token };
      socket = new WebSocket(eventsUrl);
      socket.onopen = () => socket?.send(JSON.stringify(authentication));
      socket.onmessage = handleMessage;
      socket.onclose = handleClose;
    }

    function connect(): void {
      logRejection('WebSocket connection', openSocket());
    }

    connect();
    return () => {
      isRegistered = false;
      clearTimeout(reconnectTimer);
      socket?.close();
    };
  }

  return { register, onMessage: messages.subscribe };
}

import * as v from 'valibot';

import type { Credentials } from './ApiClient';
import { ApiError, hasErrorCode } from './ApiError';
import { isKnownErrorCode } from './describeApiError';

const TIMEOUT_MS = 10_000;

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

interface CallResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Calls one openapi-fetch method, and spreads `init` into its options. */
export type ApiCall<Data> = (init: {
  signal: AbortSignal;
  headers?: Record<string, string>;
}) => Promise<CallResult<Data>>;

export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ApiError('cancelled', 'the signal was aborted');
  }
}

/** On Android, Expo's fetch never settles the read of a body that is aborted or cut off. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('the signal was aborted')));
  });
}

/** The timeout covers the response body too, because openapi-fetch reads it before it resolves. */
async function callWithTimeout<Data>(
  call: ApiCall<Data>,
  signal: AbortSignal | undefined,
): Promise<CallResult<Data>> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const result = await Promise.race([
      call({ signal: controller.signal }),
      rejectOnAbort(controller.signal),
    ]);
    throwIfCancelled(signal);
    return result;
  } catch (error) {
    throwIfCancelled(signal);
    throw controller.signal.aborted
      ? new ApiError('timeout', `no response within ${TIMEOUT_MS} ms`)
      : new ApiError('network_unreachable', String(error));
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function readData<Data>({ data, error, response }: CallResult<Data>): Data {
  if (response.ok) {
    return data as Data;
  }
  if (response.status === 401) {
    throw new ApiError('unauthenticated', 'HTTP status 401');
  }
  if (v.is(errorBodySchema, error) && isKnownErrorCode(error.code)) {
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
    throw new ApiError(error.code, error.message, retryAfterSeconds);
  }
  throw new ApiError('unexpected_response', `HTTP status ${response.status}`);
}

export async function sendRequest<Data>(call: ApiCall<Data>, signal?: AbortSignal): Promise<Data> {
  return readData(await callWithTimeout(call, signal));
}

export async function sendAuthorizedRequest<Data>(
  call: ApiCall<Data>,
  credentials: Credentials,
): Promise<Data> {
  try {
    const token = await credentials.readToken();
    throwIfCancelled(credentials.signal);
    if (token === null) {
      throw new ApiError('unauthenticated', 'no token is stored');
    }
    const result = await callWithTimeout(
      (init) => call({ ...init, headers: createAuthHeaders(token) }),
      credentials.signal,
    );
    const renewedToken = result.response.headers.get('X-Renewed-Token');
    if (renewedToken !== null) {
      credentials.onTokenRenewed(renewedToken);
    }
    return readData(result);
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated')) {
      credentials.onTokenRejected();
    }
    throw error;
  }
}

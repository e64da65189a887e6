import type { ApiSchemas } from './ApiClient';

/** A code of the server, or the reason why a request got no usable response. */
export type ApiErrorCode =
  ApiSchemas['ErrorCode'] | 'network_unreachable' | 'timeout' | 'cancelled' | 'unexpected_response';

const TRANSIENT_CODES: readonly ApiErrorCode[] = [
  'network_unreachable',
  'timeout',
  'unexpected_response',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    detail: string,
    /** From the `Retry-After` header. */
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`${code}: ${detail}`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_unreachable', 'timeout');
}

/** True when the server refused the request itself, so that a retry would be refused too. */
export function isPermanentError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    !hasErrorCode(error, ...TRANSIENT_CODES, 'cancelled', 'unauthenticated')
  );
}

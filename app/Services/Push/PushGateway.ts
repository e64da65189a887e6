import type { ApiSchemas } from '@Services/Api/ApiClient';
import type { Unsubscribe } from '@Services/unsubscribe';

/**
 * `ready` follows each connection, and means that earlier events may have been missed.
 * `disconnected` reports the loss of a connection or the rejection of its token.
 */
export type PushMessage = ApiSchemas['ServerEvent'] | { type: 'disconnected' };

export interface PushGateway {
  /** Starts delivery for the signed-in user, until the returned function is called. */
  register(): Unsubscribe;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

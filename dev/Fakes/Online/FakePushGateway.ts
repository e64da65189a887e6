import type { PushGateway, PushMessage } from '@Services/Push/PushGateway';
import type { Unsubscribe } from '@Services/unsubscribe';

import { Emitter } from '../Emitter';
import type { FakeNetwork } from '../FakeNetwork';

/** Emits test messages, and relays those of `upstream` while the fake network is online. */
export class FakePushGateway implements PushGateway {
  private readonly messages = new Emitter<PushMessage>();
  readonly onMessage = this.messages.subscribe;
  isRegistered = false;

  constructor(
    private readonly upstream: PushGateway,
    private readonly network: FakeNetwork,
  ) {
    upstream.onMessage((message) => this.emit(message));
  }

  register = (): Unsubscribe => {
    this.isRegistered = true;
    let disconnect = this.network.isOnline() ? this.upstream.register() : undefined;
    const unsubscribe = this.network.state.subscribe(({ isOnline }) => {
      disconnect?.();
      disconnect = isOnline ? this.upstream.register() : undefined;
      if (!isOnline) {
        this.emit({ type: 'disconnected' });
      }
    });
    return () => {
      this.isRegistered = false;
      unsubscribe();
      disconnect?.();
    };
  };

  emit(message: PushMessage): void {
    if (this.isRegistered) {
      this.messages.emit(message);
    }
  }
}

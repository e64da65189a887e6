import type { Unsubscribe } from '@Services/unsubscribe';

type Listener<Payload> = (payload: Payload) => void | Promise<void>;

export class Emitter<Payload = void> {
  private readonly subscriptions = new Set<{ listener: Listener<Payload> }>();

  subscribe = (listener: Listener<Payload>): Unsubscribe => {
    const subscription = { listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  };

  emit(payload: Payload): void {
    void this.emitAndWait(payload);
  }

  /** Calls every listener synchronously, and resolves when the asynchronous ones have finished. */
  emitAndWait(payload: Payload): Promise<unknown> {
    const results = [...this.subscriptions].map(({ listener }) => listener(payload));
    return Promise.all(results.map((result) => Promise.resolve(result)));
  }
}

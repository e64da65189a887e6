import type { Unsubscribe } from './unsubscribe';

type AsyncListener<Event> = (event: Event) => void | Promise<void>;

interface AsyncEmitter<Event> {
  subscribe(listener: AsyncListener<Event>): Unsubscribe;
  /** Resolves when every listener has settled. A listener's failure is logged. */
  emit(event: Event): Promise<void>;
}

/** For headless tasks, which Android may end as soon as their promise settles. */
export function createAsyncEmitter<Event = void>(eventName: string): AsyncEmitter<Event> {
  const listeners = new Set<AsyncListener<Event>>();

  async function callListener(listener: AsyncListener<Event>, event: Event): Promise<void> {
    try {
      await listener(event);
    } catch (error) {
      console.warn(`${eventName} listener failed`, error);
    }
  }

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: async (event) => {
      await Promise.all([...listeners].map((listener) => callListener(listener, event)));
    },
  };
}

/** Removes a listener. */
export type Unsubscribe = () => void;

export function toUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => subscription.remove();
}

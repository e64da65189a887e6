import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';

export function startFocusSubscribers(_runtime: AppRuntime): Unsubscribe[] {
  return [];
}

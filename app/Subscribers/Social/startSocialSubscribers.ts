import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';

export function startSocialSubscribers(_runtime: AppRuntime): Unsubscribe[] {
  return [];
}

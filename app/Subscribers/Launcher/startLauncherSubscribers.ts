import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';

export function startLauncherSubscribers(_runtime: AppRuntime): Unsubscribe[] {
  return [];
}

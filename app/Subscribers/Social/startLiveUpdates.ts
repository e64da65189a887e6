import type { PushGateway, PushMessage } from '@Services/Push/PushGateway';
import type { Unsubscribe } from '@Services/unsubscribe';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

/**
 * Keeps the cache current while a screen shows it. A launcher resumes at each press of Home, so
 * the gateway is registered only for such a screen, in the foreground, and when signed in.
 */
export function startLiveUpdates(
  { services: { lifecycle }, stores: { socialSession, socialCache } }: AppRuntime,
  pushGateway: PushGateway,
): Unsubscribe[] {
  const refreshCache = createSerialTask('Social refresh', socialCache.refresh);
  let unregister: Unsubscribe | null = null;

  function disconnect(): void {
    unregister?.();
    unregister = null;
  }

  function updateRegistration(): void {
    const isObserved = socialCache.status.getState().observerCount > 0;
    if (!isObserved || socialSession.getState() === null || !lifecycle.isInForeground()) {
      disconnect();
    } else if (unregister === null) {
      unregister = pushGateway.register();
      void refreshCache();
    }
  }

  function handleMessage({ type }: PushMessage): void {
    if (type === 'leaderboard_changed') {
      socialCache.invalidateLeaderboards();
    } else {
      // After `disconnected`, this request detects that the phone is offline or signed out.
      void refreshCache();
    }
  }

  return [
    socialSession.subscribe(updateRegistration),
    socialCache.status.subscribe(updateRegistration),
    lifecycle.onResume(updateRegistration),
    lifecycle.onPause(disconnect),
    pushGateway.onMessage(handleMessage),
    disconnect,
  ];
}

import { useServices } from '@Contexts/RuntimeContext';
import { createSerialTask } from '@Subscribers/createSerialTask';
import { useEffect, useState } from 'react';

/** Returns null until the host has answered. Checks again on resume and when apps change. */
export function useIsProviderInstalled(systemWidgetId: number): boolean | null {
  const { systemWidgets, installedApps, lifecycle } = useServices();
  const [isInstalled, setIsInstalled] = useState<boolean | null>(null);

  useEffect(() => {
    const checkProvider = createSerialTask('Widget provider check', async () => {
      setIsInstalled((await systemWidgets.getProvider(systemWidgetId)) !== null);
    });
    void checkProvider();
    const subscriptions = [
      installedApps.onAppsChanged(checkProvider),
      lifecycle.onResume(checkProvider),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [systemWidgets, installedApps, lifecycle, systemWidgetId]);

  return isInstalled;
}

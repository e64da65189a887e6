import type { Unsubscribe } from '@Services/unsubscribe';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createSerialTask } from '@Subscribers/createSerialTask';

import { importJournal, importUsage } from './importUsage';

function subscribeToField<T>(
  store: ReadonlyStore<T>,
  selectField: (state: T) => unknown,
  listener: () => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (selectField(state) !== selectField(previousState)) {
      listener();
    }
  });
}

/** Imports the enforcer's journal and Android's usage intervals into the usage history. */
export function startInsightsSubscribers(runtime: AppRuntime): Unsubscribe[] {
  const { services, stores } = runtime;

  /** Usage rows store their app's label, so the import waits for the app list. */
  const canImportUsage = (): boolean =>
    stores.permissions.getState().states?.usage === 'granted' &&
    stores.installedApps.getState().status !== 'loading';

  const runImport = createSerialTask('Usage import', async () => {
    try {
      stores.usage.writePendingDays();
      // The journal comes first, because it says which apps were restricted.
      await importJournal(runtime);
      if (canImportUsage()) {
        await importUsage(runtime);
        stores.usageImport.setStatus('succeeded');
      }
    } catch (error) {
      stores.usageImport.setStatus('failed');
      throw error;
    }
  });
  void runImport();

  return [
    services.lifecycle.onResume(runImport),
    services.backgroundTask.onRun(runImport),
    subscribeToField(stores.permissions, ({ states }) => states?.usage, runImport),
    subscribeToField(stores.installedApps, ({ status }) => status, runImport),
    subscribeToField(stores.clock, ({ date }) => date, runImport),
    subscribeToField(stores.usageImport, ({ requestCount }) => requestCount, runImport),
  ];
}

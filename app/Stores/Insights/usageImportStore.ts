import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import { createStore } from 'zustand/vanilla';

/** `pending` until usage has been queried once. Afterwards, the outcome of the last import. */
export type UsageImportStatus = 'pending' | 'succeeded' | 'failed';

interface UsageImportState {
  status: UsageImportStatus;
  requestCount: number;
}

/** Connects the screens to the import subscriber. */
export interface UsageImportStore extends ReadonlyStore<UsageImportState> {
  requestImport(): void;
  setStatus(status: UsageImportStatus): void;
}

export function createUsageImportStore(): UsageImportStore {
  const { setState, ...store } = createStore<UsageImportState>(() => ({
    status: 'pending',
    requestCount: 0,
  }));

  return {
    ...store,
    requestImport: () => setState(({ requestCount }) => ({ requestCount: requestCount + 1 })),
    setStatus: (status) => setState({ status }),
  };
}

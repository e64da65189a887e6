import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** An open sheet or dialog. */
interface OpenOverlay {
  id: string;
  /** True when the content beneath is hidden from screen readers. */
  isModal: boolean;
  close(): void;
}

/** The open overlays, topmost last. */
export type OverlayStore = StoreApi<{ overlays: readonly OpenOverlay[] }>;

export function createOverlayStore(): OverlayStore {
  return createStore(() => ({ overlays: [] as readonly OpenOverlay[] }));
}

export const OverlayContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (store === null) {
    throw new Error('OverlayContext has no provider above this component');
  }
  return store;
}

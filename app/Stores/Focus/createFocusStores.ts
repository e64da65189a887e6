import type { StoreDependencies } from '@Stores/storeDependencies';

export type FocusStores = Record<never, never>;

export function createFocusStores(_dependencies: StoreDependencies): FocusStores {
  return {};
}

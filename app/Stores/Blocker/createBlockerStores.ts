import type { StoreDependencies } from '@Stores/storeDependencies';

export type BlockerStores = Record<never, never>;

export function createBlockerStores(_dependencies: StoreDependencies): BlockerStores {
  return {};
}

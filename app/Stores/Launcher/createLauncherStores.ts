import type { StoreDependencies } from '@Stores/storeDependencies';

export type LauncherStores = Record<never, never>;

export function createLauncherStores(_dependencies: StoreDependencies): LauncherStores {
  return {};
}

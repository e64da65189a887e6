import type { StoreDependencies } from '@Stores/storeDependencies';

export type SocialStores = Record<never, never>;

export function createSocialStores(_dependencies: StoreDependencies): SocialStores {
  return {};
}

import { type BlockProfile, blockProfileSchema } from '@Domain/Blocker/blockProfile';
import { type BlockRule, blockRuleSchema } from '@Domain/Blocker/blockRule';
import type { StoreDependencies } from '@Stores/storeDependencies';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type BlockerStore, createBlockerStore } from './blockerStore';
import { createEntityListStore, type EntityListStore } from './entityListStore';

export interface BlockerStores {
  blockRules: EntityListStore<BlockRule>;
  /** Read it through `listProfiles` or `resolveProfile`, which supply the default profile. */
  blockProfiles: EntityListStore<BlockProfile>;
  blocker: BlockerStore;
  /** Increases each time the enforcer has accepted a new policy. */
  policyRevision: StoreApi<number>;
}

export function createBlockerStores(dependencies: StoreDependencies): BlockerStores {
  const { database } = dependencies;
  return {
    blockRules: createEntityListStore(
      database.openList({ key: 'blockRules', schema: blockRuleSchema, backupScope: 'always' }),
    ),
    blockProfiles: createEntityListStore(
      database.openList({
        key: 'blockProfiles',
        schema: blockProfileSchema,
        backupScope: 'always',
      }),
    ),
    blocker: createBlockerStore(dependencies),
    policyRevision: createStore(() => 0),
  };
}

import {
  derivePermissionStates,
  PERMISSION_KEYS,
  type PermissionKey,
  type PermissionStates,
} from '@Domain/Launcher/permission';
import type { AppServices } from '@Services/AppServices';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { Database } from './Database/Database';
import type { ReadonlyStore } from './Database/storeTypes';

interface PermissionStoreState {
  /** Null until the first refresh, so that no screen reports a permission missing by mistake. */
  states: PermissionStates | null;
  hasDetectionConsent: boolean;
}

export interface PermissionStore extends ReadonlyStore<PermissionStoreState> {
  hasRequestedMicrophone: ReadonlyStore<boolean>;
  refresh(): Promise<void>;
  request(key: PermissionKey): Promise<void>;
  setDetectionConsent(hasConsent: boolean): Promise<void>;
}

export function createPermissionStore(
  { permissions, blockEnforcer }: AppServices,
  database: Database,
): PermissionStore {
  const onceGrantedKeys = database.openList({
    key: 'onceGrantedPermissions',
    schema: v.picklist(PERMISSION_KEYS),
    backupScope: 'never',
  });
  const hasRequestedMicrophone = database.openValue({
    key: 'hasRequestedMicrophone',
    schema: v.boolean(),
    defaultValue: false,
    backupScope: 'never',
  });
  const { setState, ...store } = createStore<PermissionStoreState>(() => ({
    states: null,
    hasDetectionConsent: blockEnforcer.hasDetectionConsent(),
  }));

  async function refresh(): Promise<void> {
    const systemGrants = await permissions.getGrants();
    const hasDetectionConsent = blockEnforcer.hasDetectionConsent();
    // The accessibility service does nothing without consent, whatever the system setting is.
    const accessibility = systemGrants.accessibility && hasDetectionConsent;
    const states = derivePermissionStates(
      { ...systemGrants, accessibility },
      onceGrantedKeys.getState(),
    );

    const previous = store.getState();
    if (!shallow(states, previous.states) || hasDetectionConsent !== previous.hasDetectionConsent) {
      setState({ states, hasDetectionConsent });
    }
    const keys = PERMISSION_KEYS.filter((key) => states[key] !== 'missing');
    if (keys.length > onceGrantedKeys.getState().length) {
      onceGrantedKeys.save(keys);
    }
  }

  return {
    ...store,
    hasRequestedMicrophone,
    refresh,
    request: async (key) => {
      await permissions.request(key);
      await refresh();
      if (key === 'microphone' && !hasRequestedMicrophone.getState()) {
        hasRequestedMicrophone.save(true);
      }
    },
    setDetectionConsent: async (hasConsent) => {
      await blockEnforcer.setDetectionConsent(hasConsent);
      await refresh();
    },
  };
}

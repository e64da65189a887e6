import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, StorageBucket } from './KeyValueStorage';

function openBucket(name: string): StorageBucket {
  // MMKV's default strategy discards the whole file when its checksum fails.
  const mmkv = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });

  return {
    getString: (key) => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => {
      // MMKV returns false both for an absent key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`Could not remove key "${key}" from bucket "${name}"`);
      }
    },
    clearAll: () => mmkv.clearAll(),
  };
}

export function createDeviceStorage(): KeyValueStorage {
  return { openBucket };
}

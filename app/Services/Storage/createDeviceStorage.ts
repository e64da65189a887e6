import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from './KeyValueStorage';

export function createDeviceStorage(): KeyValueStorage {
  return {
    // MMKV's default strategy discards the whole file when its checksum fails.
    openBucket: (name) => createMMKV({ id: name, recoveryStrategy: 'recover-on-error' }),
  };
}

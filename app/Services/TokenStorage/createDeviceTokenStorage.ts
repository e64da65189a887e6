import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStorage } from './TokenStorage';

const TOKEN_KEY = 'sessionToken';

export function createDeviceTokenStorage(): TokenStorage {
  return {
    read: () => getItemAsync(TOKEN_KEY),
    save: (token) => setItemAsync(TOKEN_KEY, token),
    clear: () => deleteItemAsync(TOKEN_KEY),
  };
}

import { createDeviceTokenStorage } from './createDeviceTokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('reads the token that another instance saved', async () => {
  await createDeviceTokenStorage().save('token-1');

  expect(await createDeviceTokenStorage().read()).toBe('token-1');
});

test('reads null after clear', async () => {
  const tokenStorage = createDeviceTokenStorage();
  await tokenStorage.save('token-1');

  await tokenStorage.clear();

  expect(await tokenStorage.read()).toBeNull();
});

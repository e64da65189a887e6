import { createDeviceIdGenerator } from './createDeviceIdGenerator';

jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));

test('takes ids from the system random source', () => {
  expect(createDeviceIdGenerator().createId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

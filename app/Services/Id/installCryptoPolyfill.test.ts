import { ICalCalendar } from 'ical-generator';

import { installCryptoPolyfill } from './installCryptoPolyfill';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

const nodeCrypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto');

afterEach(() => Object.defineProperty(globalThis, 'crypto', nodeCrypto));

it('lets ical-generator create an event on an engine without a crypto global', () => {
  delete globalThis.crypto;

  installCryptoPolyfill();

  expect(new ICalCalendar().createEvent({ start: new Date(0) }).id()).toBe('native-uuid');
});

import { getRandomValues, randomUUID } from 'expo-crypto';

/** Hermes has no `crypto` global, and ical-generator calls `crypto.randomUUID` for each event. */
export function installCryptoPolyfill(): void {
  if (!('crypto' in globalThis)) {
    Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
  }
}

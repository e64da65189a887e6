export const PERMISSION_KEYS = [
  'home',
  'accessibility',
  'usage',
  'overlay',
  'notificationListener',
  'notifications',
  'exactAlarms',
  'microphone',
] as const;

export type PermissionKey = (typeof PERMISSION_KEYS)[number];

export type PermissionState = 'granted' | 'missing' | 'revoked';

export type PermissionGrants = Record<PermissionKey, boolean>;

export type PermissionStates = Record<PermissionKey, PermissionState>;

/** A permission is `revoked` when it is in `onceGrantedKeys` and is not granted now. */
export function derivePermissionStates(
  grants: PermissionGrants,
  onceGrantedKeys: readonly PermissionKey[],
): PermissionStates {
  const getState = (key: PermissionKey): PermissionState => {
    if (grants[key]) {
      return 'granted';
    }
    return onceGrantedKeys.includes(key) ? 'revoked' : 'missing';
  };
  return Object.fromEntries(PERMISSION_KEYS.map((key) => [key, getState(key)])) as PermissionStates;
}

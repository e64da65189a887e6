import type { PermissionKey, PermissionStates } from './permission';

export function countGrantedPermissions(
  states: PermissionStates,
  keys: readonly PermissionKey[],
): number {
  return keys.filter((key) => states[key] === 'granted').length;
}

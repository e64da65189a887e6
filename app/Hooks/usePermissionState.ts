import { useStores } from '@Contexts/RuntimeContext';
import type { PermissionKey, PermissionState } from '@Domain/Launcher/permission';
import { useStore } from 'zustand';

/** Returns null until the permissions have been read for the first time. */
export function usePermissionState(key: PermissionKey): PermissionState | null {
  return useStore(useStores().permissions, ({ states }) => states?.[key] ?? null);
}

import { useStores } from '@Contexts/RuntimeContext';
import type { PermissionKey, PermissionState } from '@Domain/Launcher/permission';
import { usePermissionState } from '@Hooks/usePermissionState';
import { useStore } from 'zustand';

type PermissionStatus = PermissionState | 'notRequested';

export const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Granted',
  missing: 'Missing',
  revoked: 'Revoked',
  notRequested: 'Asked on first use',
};

/** Returns the state to display, which for the microphone is `notRequested` until its first use. */
export function usePermissionStatus(key: PermissionKey): PermissionStatus {
  const state = usePermissionState(key) ?? 'missing';
  const hasRequestedMicrophone = useStore(useStores().permissions.hasRequestedMicrophone);
  const isUnusedMicrophone = key === 'microphone' && !hasRequestedMicrophone;
  return isUnusedMicrophone && state === 'missing' ? 'notRequested' : state;
}

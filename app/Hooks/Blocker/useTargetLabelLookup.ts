import type { BlockTarget } from '@Domain/Blocker/blockPolicy';
import { useAppLabelLookup } from '@Hooks/Launcher/useAppLabel';
import { SURFACE_LABELS } from '@Utils/describeBlocking';

export function useTargetLabelLookup(): (target: BlockTarget) => string {
  const getAppLabel = useAppLabelLookup();
  return (target) =>
    target.type === 'app' ? getAppLabel(target.packageName) : SURFACE_LABELS[target.surface];
}
